import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { AppText } from './AppText';

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" weight="semiBold" colour="textSecondary">
      {text}
    </AppText>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" weight="semiBold" colour="danger">
      {message}
    </AppText>
  );
}
