export function CalculatorRow(): null {
  return null;
}
