import { format } from 'date-fns';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../src/components/common';
import { useNotificationPermission } from '../../src/hooks/reminders/useNotificationPermission';
import { useReminderController } from '../../src/hooks/reminders/useReminderController';
import { useServices } from '../../src/hooks/useServices';
import {
  ACTION_TITLES,
  type LocalNotification,
  type NotificationPermission,
} from '../../src/services/notifier/notifier';
import { isInMemoryNotifier } from '../standIns/browserNotifier';

const PERMISSION_TITLES: Record<NotificationPermission, string> = {
  granted: 'Granted',
  denied: 'Denied',
  undetermined: 'Not asked',
};
const COLLAPSED_ROW_COUNT = 3;

function formatTriggerTime({ triggerAt }: LocalNotification): string {
  return format(triggerAt, 'EEE d MMM, HH:mm');
}

/** On a phone, the system owns the permission and shows a delivered reminder itself. */
export function RemindersSection(): ReactElement {
  const { clock, notifier, systemSettings } = useServices();
  const controller = useReminderController();
  const { status } = useNotificationPermission();
  const [pending, setPending] = useState<LocalNotification[]>([]);
  const [displayed, setDisplayed] = useState<LocalNotification[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const standIn = isInMemoryNotifier(notifier) ? notifier : null;

  const refreshLists = useCallback(
    () =>
      controller.reconcile().then(async () => {
        setPending(
          (await notifier.listPendingNotifications()).sort(
            (left, right) => left.triggerAt - right.triggerAt,
          ),
        );
        setDisplayed(await notifier.listDisplayedNotifications());
      }),
    [controller, notifier],
  );
  useEffect(() => void refreshLists(), [refreshLists]);

  function setPermission(permission: NotificationPermission): void {
    standIn?.setPermission(permission);
    void refreshLists();
  }

  function renderDisplayedRow(notification: LocalNotification): ReactElement {
    const actionTitle = ACTION_TITLES[notification.category];
    const buttons = standIn && (
      <>
        <Button
          title="Tap"
          size="small"
          variant="text"
          onPress={() => standIn.emitEvent('pressed', notification).then(refreshLists)}
        />
        {actionTitle && (
          <Button
            title={actionTitle}
            size="small"
            variant="secondary"
            onPress={() => standIn.emitEvent('actionPressed', notification).then(refreshLists)}
          />
        )}
      </>
    );
    return (
      <ListRow
        key={notification.id}
        title={notification.title}
        subtitle={notification.body}
        trailing={buttons}
      />
    );
  }

  function renderPendingRow(notification: LocalNotification): ReactElement {
    const button = (
      <Button
        title="Deliver"
        size="small"
        variant="text"
        onPress={() =>
          notifier
            .displayNotification({ ...notification, triggerAt: clock.getNow().getTime() })
            .then(refreshLists)
        }
      />
    );
    return (
      <ListRow
        key={notification.id}
        title={notification.title}
        subtitle={formatTriggerTime(notification)}
        trailing={button}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title="Reminders"
        detail={`${pending.length} pending`}
        action={
          pending.length > COLLAPSED_ROW_COUNT
            ? {
                title: isExpanded ? 'Show fewer' : 'Show all',
                onPress: () => setIsExpanded(!isExpanded),
              }
            : undefined
        }
      />
      <AppText variant="label" colour="textSecondary">
        Notification permission
      </AppText>
      {standIn ? (
        <ChipRow>
          {(Object.keys(PERMISSION_TITLES) as NotificationPermission[]).map((permission) => (
            <Chip
              key={permission}
              title={PERMISSION_TITLES[permission]}
              isSelected={permission === status}
              onPress={() => setPermission(permission)}
            />
          ))}
        </ChipRow>
      ) : (
        <Button
          title="Allow or deny in system settings"
          size="small"
          variant="secondary"
          onPress={systemSettings.openSettings}
        />
      )}
      {displayed.length > 0 && <ListGroup>{displayed.map(renderDisplayedRow)}</ListGroup>}
      {pending.length > 0 && (
        <ListGroup>
          {(isExpanded ? pending : pending.slice(0, COLLAPSED_ROW_COUNT)).map(renderPendingRow)}
        </ListGroup>
      )}
    </>
  );
}
