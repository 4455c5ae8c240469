export function PasskeysRow(): null {
  return null;
}
