export function ThemePicker(): null {
  return null;
}
