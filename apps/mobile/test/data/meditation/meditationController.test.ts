import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MeditationController } from '../../../src/hooks/meditation/meditationController';
import { buildFakeClock } from '../../fakes/core/fakeClock';
import { createFakeAudioOutput } from '../../fakes/fakeAudioOutput';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpController() {
  const audio = createFakeAudioOutput();
  const clock = buildFakeClock('2027-01-13T12:00:00');
  const controller = new MeditationController(audio, clock);
  const disconnect = controller.connectAudio();

  /** Passes time as on a locked Android phone: no timer fires, and only playing audio reports. */
  function advanceWhileLocked(seconds: number) {
    for (let second = 0; second < seconds; second += 1) {
      clock.advanceBy(1000);
      if (audio.state.isPlaying) {
        audio.emitStatus('playing');
      }
    }
  }
  return {
    audio,
    clock,
    controller,
    disconnect,
    advanceWhileLocked,
    getState: controller.state.getState,
  };
}

function startTenMinutes() {
  const context = setUpController();
  context.controller.startSession('rain', 10);
  return context;
}

describe('scenario 19: the screen locks during a 10-minute meditation', () => {
  it('keeps the sound going, with controls on the lock screen', () => {
    const { audio, advanceWhileLocked } = startTenMinutes();

    advanceWhileLocked(590);

    expect(audio.state).toMatchObject({
      isPlaying: true,
      volume: 1,
      track: { soundId: 'rain', isLooping: true, lockScreenTitle: 'Rain meditation' },
    });
  });

  it('fades the sound before the end', () => {
    const { audio, advanceWhileLocked } = startTenMinutes();

    advanceWhileLocked(596);

    expect(audio.state.volume).toBe(0.5);
  });

  it('rings the bell once, on time', () => {
    const { audio, advanceWhileLocked } = startTenMinutes();
    advanceWhileLocked(599);
    const loadTrack = vi.spyOn(audio, 'loadTrack');

    advanceWhileLocked(1);
    expect(audio.state).toMatchObject({
      isPlaying: true,
      volume: 1,
      track: { soundId: 'bell', isLooping: false },
    });

    advanceWhileLocked(5);
    expect(loadTrack).toHaveBeenCalledTimes(1);
  });

  it('releases the audio when the bell has ended', () => {
    const { audio, advanceWhileLocked } = startTenMinutes();
    advanceWhileLocked(600);

    audio.emitStatus('ended');

    expect(audio.state.track).toBeNull();
  });

  it('counts no more than 10 minutes when the app wakes an hour later', () => {
    const { clock, getState } = startTenMinutes();

    clock.advanceBy(3_600_000);
    vi.advanceTimersByTime(1000);

    expect(getState()).toMatchObject({ status: 'completed', elapsedSeconds: 600 });
  });
});

describe('an interruption', () => {
  it('pauses the session', () => {
    const { audio, advanceWhileLocked, getState } = startTenMinutes();
    advanceWhileLocked(60);

    audio.emitStatus('paused');
    vi.advanceTimersByTime(3_600_000);

    expect(getState()).toMatchObject({ status: 'paused', elapsedSeconds: 60 });
  });

  it('continues the session when the phone resumes the sound', () => {
    const { audio, advanceWhileLocked, getState } = startTenMinutes();
    advanceWhileLocked(60);
    audio.emitStatus('paused');
    advanceWhileLocked(900);

    audio.emitStatus('playing');
    advanceWhileLocked(30);

    expect(getState()).toMatchObject({ status: 'running', elapsedSeconds: 90 });
  });
});

describe('selectSound', () => {
  it('switches a running session without restarting its timer', () => {
    const { audio, controller, getState } = startTenMinutes();
    vi.advanceTimersByTime(30_000);

    controller.selectSound('fire');

    expect(audio.state).toMatchObject({ isPlaying: true, volume: 1, track: { soundId: 'fire' } });
    expect(getState().elapsedSeconds).toBe(30);
  });

  it('keeps a paused session silent', () => {
    const { audio, controller } = startTenMinutes();
    controller.pauseSession();

    controller.selectSound('fire');

    expect(audio.state).toMatchObject({ isPlaying: false, track: { soundId: 'fire' } });
  });

  it('plays a sample outside a session, without controls on the lock screen', () => {
    const { audio, controller } = setUpController();

    controller.selectSound('ocean');

    expect(audio.state).toMatchObject({
      isPlaying: true,
      track: { soundId: 'ocean', lockScreenTitle: undefined },
    });
  });

  it('ends a sample by itself, without the bell', () => {
    const { audio, controller, getState } = setUpController();
    controller.selectSound('ocean');

    vi.advanceTimersByTime(12_000);

    expect(audio.state.track).toBeNull();
    expect(getState().status).toBe('idle');
  });
});

describe('a playback failure', () => {
  it('pauses the session', () => {
    const { audio, controller, getState } = setUpController();
    audio.state.isUnavailable = true;

    controller.startSession('rain', 10);
    vi.advanceTimersByTime(5000);

    expect(getState()).toMatchObject({ status: 'paused', elapsedSeconds: 0, hasAudioFailed: true });
  });

  it('is cleared by a resume that succeeds', () => {
    const { audio, controller, getState } = startTenMinutes();
    audio.emitStatus('failed');

    controller.resumeSession();

    expect(getState()).toMatchObject({ status: 'running', hasAudioFailed: false });
    expect(audio.state.isPlaying).toBe(true);
  });
});

it('ends early without the bell', () => {
  const { audio, controller, getState } = startTenMinutes();
  vi.advanceTimersByTime(45_000);

  controller.endSession();

  expect(getState()).toMatchObject({ status: 'endedEarly', elapsedSeconds: 45 });
  expect(audio.state.track).toBeNull();
});

it('returns to idle when ended within the first breath', () => {
  const { controller, getState } = startTenMinutes();
  vi.advanceTimersByTime(5000);

  controller.endSession();

  expect(getState().status).toBe('idle');
});

it('leaves no sound and no timer behind when disconnected', () => {
  const { audio, disconnect } = startTenMinutes();

  disconnect();

  expect(audio.state.track).toBeNull();
  expect(vi.getTimerCount()).toBe(0);
});
