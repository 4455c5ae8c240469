export function WeightCard(): null {
  return null;
}
