export interface SystemSettings {
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
}
