export function ThemeArt(): null {
  return null;
}
