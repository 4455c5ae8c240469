/** The subscription of a hook whose store does not exist while signed out. */
export function subscribeToNothing(): () => void {
  return () => undefined;
}
