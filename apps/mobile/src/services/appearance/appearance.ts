/** What the system draws for the app: the keyboard, pickers, share sheets and the root view. */
export interface NativeAppearance {
  setColourScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Sets the colour behind the app, which shows during transitions. */
  setBackgroundColour(colour: string): void;
}
