export function FoodTile(): null {
  return null;
}
