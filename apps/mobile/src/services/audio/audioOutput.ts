import type { MeditationSoundId } from '@moonlap/domain';

export interface AudioTrack {
  soundId: MeditationSoundId | 'bell';
  isLooping: boolean;
  /** Shows the lock screen's controls, without which Android ends playback in the background. */
  lockScreenTitle?: string;
}

export type PlaybackStatus = 'playing' | 'paused' | 'ended' | 'failed';

/** Plays one track at a time. No method throws: a failure arrives as the status `failed`. */
export interface AudioOutput {
  /** Allows playback in the background and in silent mode. It interrupts no other app's audio. */
  prepare(): void;
  /** Replaces the current track. `play` starts it. */
  loadTrack(track: AudioTrack): void;
  play(): void;
  pause(): void;
  /** Takes a value from 0 to 1. */
  setVolume(volume: number): void;
  /** Unloads the track, removes the lock screen's controls and lets other apps' audio resume. */
  stop(): void;
  /**
   * Reports `playing` several times a second, also on a locked phone. A call or the lock screen's
   * controls cause `paused`, and later `playing`. Returns the unsubscribe function.
   */
  subscribe(listener: (status: PlaybackStatus) => void): () => void;
}
