import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMode,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import type { AudioOutput, AudioTrack, PlaybackStatus } from './audioOutput';
import { SOUND_ASSETS } from './soundAssets';

const STATUS_INTERVAL_MS = 200;

/** The lock screen's controls need `doNotMix`. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/**
 * One native player serves every track until `stop`. On a locked phone a second player could not
 * take over Android's foreground service or its audio focus.
 */
class DeviceAudioOutput implements AudioOutput {
  private readonly listeners = new Set<(status: PlaybackStatus) => void>();
  private player: AudioPlayer | null = null;
  private hasLockScreenControls = false;

  prepare(): void {
    setAudioModeAsync(AUDIO_MODE).catch(() => this.emitStatus('failed'));
  }

  loadTrack({ soundId, isLooping, lockScreenTitle }: AudioTrack): void {
    this.runNativeCall(() => {
      if (this.player) {
        this.player.replace(SOUND_ASSETS[soundId]);
      } else {
        this.player = this.createPlayer(SOUND_ASSETS[soundId]);
      }
      this.player.loop = isLooping;
      if (lockScreenTitle !== undefined) {
        this.showOnLockScreen(this.player, lockScreenTitle);
      }
    });
  }

  play(): void {
    this.runNativeCall(() => this.player?.play());
  }

  pause(): void {
    this.player?.pause();
  }

  setVolume(volume: number): void {
    if (this.player) {
      this.player.volume = volume;
    }
  }

  stop(): void {
    const { player } = this;
    this.player = null;
    this.hasLockScreenControls = false;
    // Only `pause` gives up iOS's audio session and Android's audio focus.
    player?.pause();
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
  }

  subscribe(listener: (status: PlaybackStatus) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private createPlayer(source: number): AudioPlayer {
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', (event) => {
      if (player === this.player) {
        this.handleStatusEvent(player, event);
      }
    });
    return player;
  }

  private showOnLockScreen(player: AudioPlayer, title: string): void {
    const metadata = { title, artist: 'Moonlap' };
    if (this.hasLockScreenControls) {
      player.updateLockScreenMetadata(metadata);
      return;
    }
    // `isLiveStream` hides the progress bar, which would show the loop instead of the session.
    player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    this.hasLockScreenControls = true;
  }

  private handleStatusEvent(player: AudioPlayer, event: AudioStatus): void {
    if (event.error) {
      this.emitStatus('failed');
    } else if (event.didJustFinish) {
      this.emitStatus('ended');
    } else if (!player.isBuffering) {
      // `event.playing` can predate the last call, and is false while iOS changes tracks.
      this.emitStatus(player.paused ? 'paused' : 'playing');
    }
  }

  /** iOS throws when it cannot activate the audio session, as during a call. */
  private runNativeCall(call: () => void): void {
    try {
      call();
    } catch {
      this.emitStatus('failed');
    }
  }

  private emitStatus(status: PlaybackStatus): void {
    this.listeners.forEach((listener) => listener(status));
  }
}

export function createDeviceAudioOutput(): AudioOutput {
  return new DeviceAudioOutput();
}
