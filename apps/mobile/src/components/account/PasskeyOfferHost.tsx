export function PasskeyOfferHost(): null {
  return null;
}
