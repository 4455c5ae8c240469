import type { ReactElement } from 'react';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../common';

interface PermissionBannerProps {
  /** Also offers the system prompt while it is unanswered, for reminders set on another device. */
  hasReminders?: boolean;
}

export function PermissionBanner({
  hasReminders = false,
}: PermissionBannerProps): ReactElement | null {
  const { systemSettings } = useServices();
  const { status, requestPermission } = useNotificationPermission();

  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message="Notifications are off, so reminders can’t reach you."
        action={{ title: 'Open settings', onPress: () => void systemSettings.openSettings() }}
      />
    );
  }
  if (status === 'undetermined' && hasReminders) {
    return (
      <Banner
        tone="primary"
        icon="notifications"
        message="Allow notifications to get your reminders on this phone."
        action={{ title: 'Allow', onPress: () => void requestPermission() }}
      />
    );
  }
  return null;
}
