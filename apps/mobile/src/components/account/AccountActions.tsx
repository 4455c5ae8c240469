export function AccountActions(): null {
  return null;
}
