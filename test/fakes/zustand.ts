// The real zustand, with a way to lose what every store holds, as the end of the app's process does.
const zustand = jest.requireActual('zustand');
const stores = [];

export const { createStore, useStore } = jest.requireActual('zustand');

export function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export function forgetMemory(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
