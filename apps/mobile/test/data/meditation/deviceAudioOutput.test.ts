import { createAudioPlayer } from 'expo-audio';
import { beforeEach, expect, it, vi } from 'vitest';
import { createDeviceAudioOutput } from '../../../src/services/audio/deviceAudioOutput';

vi.mock('expo-audio', () => ({ createAudioPlayer: vi.fn(), setAudioModeAsync: vi.fn() }));

beforeEach(() => void vi.mocked(createAudioPlayer).mockReset());

function loadRain() {
  const player = {
    loop: false,
    paused: false,
    isBuffering: false,
    addListener: vi.fn(),
    play: vi.fn(),
    pause: vi.fn(),
    replace: vi.fn(),
    remove: vi.fn(),
    release: vi.fn(),
    setActiveForLockScreen: vi.fn(),
    updateLockScreenMetadata: vi.fn(),
    clearLockScreenControls: vi.fn(),
  };
  vi.mocked(createAudioPlayer).mockReturnValue(player as never);
  const audio = createDeviceAudioOutput();
  const statuses: string[] = [];
  audio.subscribe((status) => statuses.push(status));
  audio.loadTrack({ soundId: 'rain', isLooping: true, lockScreenTitle: 'Rain meditation' });
  return { audio, player, statuses, emitEvent: player.addListener.mock.calls[0][1] };
}

it('plays the bell on the player that holds the lock screen', () => {
  const { audio, player } = loadRain();

  audio.loadTrack({ soundId: 'bell', isLooping: false });

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.replace).toHaveBeenCalledWith(expect.stringContaining('bell.wav'));
  expect(player.loop).toBe(false);
});

it("renames the lock screen's controls instead of registering them again", () => {
  const { audio, player } = loadRain();

  audio.loadTrack({ soundId: 'fire', isLooping: true, lockScreenTitle: 'Fire meditation' });

  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(player.updateLockScreenMetadata).toHaveBeenCalledWith({
    title: 'Fire meditation',
    artist: 'Moonlap',
  });
});

it('reports a pause even if a late event says that the player plays', () => {
  const { player, statuses, emitEvent } = loadRain();
  player.paused = true;

  emitEvent({ playing: true });

  expect(statuses).toEqual(['paused']);
});

it('does not report buffering as a pause', () => {
  const { player, statuses, emitEvent } = loadRain();
  Object.assign(player, { paused: true, isBuffering: true });

  emitEvent({ playing: false });

  expect(statuses).toEqual([]);
});

it.each([
  [{ didJustFinish: true }, 'ended'],
  [{ error: 'Decoder failed' }, 'failed'],
])('reports the event %j as %s', (event, expectedStatus) => {
  const { statuses, emitEvent } = loadRain();

  emitEvent(event);

  expect(statuses).toEqual([expectedStatus]);
});

it('reports a failure when play throws', () => {
  const { audio, player, statuses } = loadRain();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  audio.play();

  expect(statuses).toEqual(['failed']);
});

it('releases the player on stop and ignores its late events', () => {
  const { audio, player, statuses, emitEvent } = loadRain();

  audio.stop();
  emitEvent({ playing: true });

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(statuses).toEqual([]);
});
