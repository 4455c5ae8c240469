import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/actions';
import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';

async function openMeditation() {
  const app = await renderApp();
  await pressButton(app.user, /^Meditate/);
  return app;
}

async function beginMeditation() {
  const app = await openMeditation();
  await pressButton(app.user, 'Begin');
  return app;
}

/** Moves the clock without firing a timer, and lets the playing sound report. */
async function skipSeconds({ services }: RenderedApp, seconds: number) {
  services.clock.advanceBy(seconds * 1000);
  await act(async () => services.audio.emitStatus('playing'));
}

it('remembers the sound and the duration across a restart', async () => {
  const { user, restartApp } = await openMeditation();
  await pressControl(user, 'radio', 'Ocean');
  await pressControl(user, 'radio', '20 minutes');
  await pressButton(user, 'One minute less');

  await restartApp();

  expect(await screen.findByText('Ocean · 19 min')).toBeOnTheScreen();
});

it('names each phase of the breath, with a haptic when that is on', async () => {
  const app = await openMeditation();
  await pressControl(app.user, 'switch', 'Vibrate with the breath');

  await pressButton(app.user, 'Begin');
  expect(screen.getByText('Inhale')).toBeOnTheScreen();
  await skipSeconds(app, 4);
  expect(screen.getByText('Hold')).toBeOnTheScreen();
  await skipSeconds(app, 4);
  expect(screen.getByText('Exhale')).toBeOnTheScreen();

  expect(app.services.haptics.playImpact).toHaveBeenCalledTimes(3);
});

it('stops the sound and lets the screen lock while paused', async () => {
  const { user, services } = await beginMeditation();

  await pressButton(user, 'Pause');

  expect(services.audio.state.isPlaying).toBe(false);
  expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});

it('resumes with the time that remained at the pause', async () => {
  const app = await beginMeditation();
  const { audio, keepAwake, clock } = app.services;
  await skipSeconds(app, 138);
  await pressButton(app.user, 'Pause');
  clock.advanceBy(3_600_000);

  await pressButton(app.user, 'Resume');

  expect(screen.getByText('7:42')).toBeOnTheScreen();
  expect(audio.state.isPlaying).toBe(true);
  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

it('scenario 19: shows the closing screen after the time ran out on a locked phone', async () => {
  const app = await beginMeditation();
  await act(async () => app.services.appLifecycle.setForeground(false));

  await skipSeconds(app, 600);
  expect(app.services.audio.state.track).toMatchObject({ soundId: 'bell' });
  await app.resumeAt('2027-01-13T12:30:00');

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time meditated, 10:00')).toBeOnTheScreen();
});

it('shows the time meditated after an early end', async () => {
  const app = await beginMeditation();
  await skipSeconds(app, 75);

  await pressButton(app.user, 'End');

  expect(screen.getByLabelText('Time meditated, 1:15')).toBeOnTheScreen();
});

it('asks before a session is left, then stops the sound', async () => {
  const { user, services } = await beginMeditation();

  await pressButton(user, 'Back');
  expect(services.audio.state.isPlaying).toBe(true);
  await pressButton(user, 'Leave');
  await advanceTime(1000);

  expect(services.audio.state.track).toBeNull();
  expect(screen.getByRole('button', { name: /^Meditate/ })).toBeOnTheScreen();
});

it('explains a sound that cannot play', async () => {
  const { user, services } = await openMeditation();
  services.audio.state.isUnavailable = true;

  await pressButton(user, 'Begin');

  expect(screen.getByText(/The sound couldn’t play/)).toBeOnTheScreen();
});
