export function ThemeBackdrop(): null {
  return null;
}
