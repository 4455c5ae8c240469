export function MeditationTile(): null {
  return null;
}
