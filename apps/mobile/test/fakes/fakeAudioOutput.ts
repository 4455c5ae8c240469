import type { AudioTrack, PlaybackStatus } from '../../src/services/audio/audioOutput';

export function createFakeAudioOutput() {
  const listeners = new Set<(status: PlaybackStatus) => void>();
  const state = {
    track: null as AudioTrack | null,
    isPlaying: false,
    volume: 1,
    isUnavailable: false,
  };

  /** Reports a status as the phone does, for example `paused` when a call arrives. */
  function emitStatus(status: PlaybackStatus) {
    state.isPlaying = status === 'playing';
    listeners.forEach((listener) => listener(status));
  }

  return {
    state,
    emitStatus,
    prepare() {},
    loadTrack(track: AudioTrack) {
      state.track = track;
    },
    play() {
      if (state.isUnavailable) {
        emitStatus('failed');
      } else {
        state.isPlaying = state.track !== null;
      }
    },
    pause() {
      state.isPlaying = false;
    },
    setVolume(volume: number) {
      state.volume = volume;
    },
    stop() {
      Object.assign(state, { track: null, isPlaying: false, volume: 1 });
    },
    subscribe(listener: (status: PlaybackStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
