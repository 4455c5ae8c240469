import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useTheme } from '../../theme';
import { ListGroup, ListRow } from '../common';

export function AccountActions(): ReactElement {
  const { colours } = useTheme();
  const { requestSignOut, isSigningOut } = useSignOut();
  const { requestDeletion, isDeleting } = useAccountDeletion();
  const spinner = <ActivityIndicator color={colours.textSecondary} />;

  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        title={isSigningOut ? 'Signing out…' : 'Sign out'}
        trailing={isSigningOut && spinner}
        onPress={requestSignOut}
      />
      <ListRow
        icon="trash-outline"
        title={isDeleting ? 'Deleting…' : 'Delete account'}
        isDestructive
        trailing={isDeleting && spinner}
        onPress={requestDeletion}
      />
    </ListGroup>
  );
}
