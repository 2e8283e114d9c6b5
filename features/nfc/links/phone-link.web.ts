export function createPhoneLink(): null {
  return null;
}
