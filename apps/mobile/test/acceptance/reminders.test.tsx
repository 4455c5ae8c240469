import { screen } from '@testing-library/react-native';
import { format } from 'date-fns';
import { pressButton, pressControl } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

it('acceptance check 8: schedules no water reminder between 22:00 and 07:00', async () => {
  const { user, services } = await renderApp();

  await pressButton(user, 'Water, 0 of 8 glasses');
  await pressControl(user, 'switch', 'Water reminders');
  await advanceTime();

  expect(screen.getByLabelText('reminder interval, 2 h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quiet hours, 22:00 – 07:00' })).toBeOnTheScreen();
  const times = new Set(
    services.notifier.getPending().map(({ triggerAt }) => format(triggerAt, 'HH:mm')),
  );
  expect([...times].sort()).toEqual([
    '07:00',
    '09:00',
    '11:00',
    '13:00',
    '15:00',
    '17:00',
    '19:00',
    '21:00',
  ]);
});
