export function SyncProblemBanner(): null {
  return null;
}
