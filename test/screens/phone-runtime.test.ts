import { advance, openPreview, press, startApp } from './owner';

import colors from '@/constants/colors.json';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

beforeEach(startApp);

test("classes become styles, with the theme's colours", () => {
  expect(screen.getByLabelText('Album')).toHaveStyle({ minHeight: 44, backgroundColor: colors.light.card });
});

/** Whether React Native keeps a view's children inside it, by those of its rules that the app's props can meet. */
function holdsItsChildren({ props }) {
  const style = StyleSheet.flatten(props.style) ?? {};
  return Boolean(
    props.collapsable === false ||
    props.accessible ||
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    (props.importantForAccessibility ?? 'auto') !== 'auto' ||
    (props.pointerEvents ?? style.pointerEvents) === 'none' ||
    (style.opacity ?? 1) !== 1 ||
    style.transform ||
    style.overflow === 'hidden',
  );
}

test('no view is flattened or unflattened as a message or a sheet comes and goes, which can crash Android', async () => {
  const [first, changed] = [new Map(), new Set()];
  await openPreview();
  for (const label of ['Original', 'Save to album', /^Any device/, 'Close', 'Cast Now', 'Cancel']) {
    await press(label);
    await advance(500);
    for (const view of screen.UNSAFE_getAllByType('View').filter(({ children }) => children.length > 0)) {
      if (!first.has(view)) first.set(view, holdsItsChildren(view));
      if (first.get(view) !== holdsItsChildren(view)) changed.add(Object.keys(view.props).join());
    }
  }
  expect([...changed]).toEqual([]);
});
