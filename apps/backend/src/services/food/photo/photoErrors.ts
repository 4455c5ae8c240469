export class PhotoTooLargeError extends Error {
  override name = 'PhotoTooLargeError';
}

export class ScannerBusyError extends Error {
  override name = 'ScannerBusyError';
}
