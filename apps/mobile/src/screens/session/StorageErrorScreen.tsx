export function StorageErrorScreen(): null {
  return null;
}
