export interface KeepAwake {
  /** While enabled, the screen neither dims nor locks by itself. */
  setEnabled(isEnabled: boolean): void;
}
