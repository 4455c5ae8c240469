import type { AudioOutput } from '../../src/services/audio/audioOutput';
import { createDeviceAudioOutput } from '../../src/services/audio/deviceAudioOutput';

/**
 * expo-audio plays in a browser, but drops the promise of `play()`. That promise rejects when a
 * sound is paused or replaced before it has loaded, which is not an error.
 */
export function createBrowserAudioOutput(): AudioOutput {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay, { capture: true });
  return createDeviceAudioOutput();
}

function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  if (event.reason instanceof DOMException && event.reason.name === 'AbortError') {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
