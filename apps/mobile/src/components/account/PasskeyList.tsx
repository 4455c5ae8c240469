import type { Passkey } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { describeError } from '../../formatting/errorText';
import { formatTimestampDate } from '../../formatting/subscriptionText';
import { usePasskeyRemoval } from '../../hooks/account/usePasskeys';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner, IconBadge, IconButton, ListGroup, ListRow } from '../common';

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const { showDialog } = useOverlays();
  const { mutate: removePasskey, isPending, error } = usePasskeyRemoval();

  async function confirmRemoval({ id, name }: Passkey): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Remove this passkey?',
      message: `“${name}” will no longer sign you in. You can always sign in with a code.`,
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removePasskey(id);
    }
  }

  function describeUsage({ createdAt, lastUsedAt }: Passkey): string {
    const lastUse =
      lastUsedAt === null
        ? 'Not used yet'
        : `Last used ${formatTimestampDate(lastUsedAt, formatter)}`;
    return `Added ${formatTimestampDate(createdAt, formatter)}\n${lastUse}`;
  }

  return (
    <>
      {error && <Banner icon="alert-circle-outline" tone="danger" message={describeError(error)} />}
      <ListGroup>
        {passkeys.map((passkey) => (
          <ListRow
            key={passkey.id}
            leading={!isCompact && <IconBadge icon="key" />}
            title={passkey.name}
            subtitle={describeUsage(passkey)}
            trailing={
              <IconButton
                icon="trash-outline"
                variant="plain"
                accessibilityLabel={`Remove ${passkey.name}`}
                isDisabled={isPending}
                onPress={() => confirmRemoval(passkey)}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
