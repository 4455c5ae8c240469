import {
  countBreaths,
  getMeditationElapsedMs,
  getMeditationVolume,
  hasMeditationEnded,
  pauseMeditationTimer,
  resumeMeditationTimer,
  startMeditationTimer,
  type MeditationSoundId,
  type MeditationTimer,
} from '@moonlap/domain';
import { createStore } from 'zustand/vanilla';
import { SOUND_NAMES } from '../../formatting/meditationText';
import type { AudioOutput, PlaybackStatus } from '../../services/audio/audioOutput';
import type { Clock } from '../../services/clock/clock';

const PREVIEW_DURATION_MS = 12_000;

export interface MeditationState {
  /** `previewing` is `idle` while a sample of the selected sound plays. */
  status: 'idle' | 'previewing' | 'running' | 'paused' | 'completed' | 'endedEarly';
  timer: MeditationTimer;
  elapsedSeconds: number;
  hasAudioFailed: boolean;
}

const IDLE_STATE: MeditationState = {
  status: 'idle',
  timer: { durationMs: 0, accumulatedMs: 0, resumedAt: null },
  elapsedSeconds: 0,
  hasAudioFailed: false,
};

/**
 * Runs a session outside React. Android suspends JavaScript timers on a locked phone, so the audio
 * output's status reports also drive the fade, the bell and the end.
 */
export class MeditationController {
  readonly state = createStore<MeditationState>(() => IDLE_STATE);
  private soundId: MeditationSoundId = 'rain';
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly audio: AudioOutput,
    private readonly clock: Clock,
  ) {}

  /** Starts to follow the audio output. Returns the function that stops any session and sound. */
  connectAudio(): () => void {
    const unsubscribe = this.audio.subscribe((status) => this.handlePlaybackStatus(status));
    this.audio.prepare();
    return () => {
      unsubscribe();
      this.resetSession();
    };
  }

  startSession(soundId: MeditationSoundId, minutes: number): void {
    this.soundId = soundId;
    this.playLoop('running', startMeditationTimer(minutes * 60_000, this.clock.getNow()));
  }

  /** Switches the sound of a session. Outside a session it plays a sample. */
  selectSound(soundId: MeditationSoundId): void {
    const { status, timer } = this.state.getState();
    this.soundId = soundId;
    if (status === 'running') {
      this.playLoop('running', timer);
    } else if (status === 'paused') {
      this.loadLoop();
    } else {
      this.playLoop('previewing', startMeditationTimer(PREVIEW_DURATION_MS, this.clock.getNow()));
    }
  }

  pauseSession(): void {
    this.freezeTimer('paused');
    this.audio.pause();
  }

  resumeSession(): void {
    this.playLoop(
      'running',
      resumeMeditationTimer(this.state.getState().timer, this.clock.getNow()),
    );
  }

  /** A session shorter than one breath has nothing to summarise, and returns to `idle`. */
  endSession(): void {
    if (countBreaths(this.state.getState().elapsedSeconds) === 0) {
      this.resetSession();
      return;
    }
    this.freezeTimer('endedEarly');
    this.audio.stop();
  }

  resetSession(): void {
    clearTimeout(this.tickTimeout);
    this.state.setState(IDLE_STATE);
    this.audio.stop();
  }

  private handlePlaybackStatus(playbackStatus: PlaybackStatus): void {
    const { status, timer } = this.state.getState();
    if (playbackStatus === 'failed') {
      this.handleAudioFailure();
    } else if (playbackStatus === 'ended' && status === 'completed') {
      this.audio.stop();
    } else if (playbackStatus === 'paused' && status === 'running') {
      this.freezeTimer('paused');
    } else if (playbackStatus === 'playing' && status === 'paused') {
      this.state.setState({
        status: 'running',
        timer: resumeMeditationTimer(timer, this.clock.getNow()),
      });
    }
    this.updateProgress();
  }

  private handleAudioFailure(): void {
    if (this.state.getState().status === 'running') {
      this.freezeTimer('paused');
    }
    this.state.setState({ hasAudioFailed: true });
    this.audio.stop();
  }

  private loadLoop(): void {
    const { status, timer } = this.state.getState();
    const lockScreenTitle =
      status === 'previewing' ? undefined : `${SOUND_NAMES[this.soundId]} meditation`;
    this.audio.loadTrack({ soundId: this.soundId, isLooping: true, lockScreenTitle });
    this.audio.setVolume(getMeditationVolume(timer, this.clock.getNow()));
  }

  private playLoop(status: 'previewing' | 'running', timer: MeditationTimer): void {
    this.state.setState({ status, timer, hasAudioFailed: false });
    this.loadLoop();
    this.audio.play();
    this.updateProgress();
  }

  private playBell(): void {
    this.audio.loadTrack({ soundId: 'bell', isLooping: false });
    this.audio.setVolume(1);
    this.audio.play();
  }

  private freezeTimer(status: 'paused' | 'completed' | 'endedEarly'): void {
    clearTimeout(this.tickTimeout);
    const timer = pauseMeditationTimer(this.state.getState().timer, this.clock.getNow());
    this.state.setState({ status, timer, elapsedSeconds: Math.floor(timer.accumulatedMs / 1000) });
  }

  /** Derives the volume and the elapsed time from the clock, and runs again at the next second. */
  private updateProgress(): void {
    const { status, timer } = this.state.getState();
    if (status !== 'running' && status !== 'previewing') {
      return;
    }
    const now = this.clock.getNow();
    if (!hasMeditationEnded(timer, now)) {
      const elapsedMs = getMeditationElapsedMs(timer, now);
      this.audio.setVolume(getMeditationVolume(timer, now));
      this.state.setState({ elapsedSeconds: Math.floor(elapsedMs / 1000) });
      clearTimeout(this.tickTimeout);
      this.tickTimeout = setTimeout(() => this.updateProgress(), 1000 - (elapsedMs % 1000));
    } else if (status === 'running') {
      this.freezeTimer('completed');
      this.playBell();
    } else {
      this.resetSession();
    }
  }
}
