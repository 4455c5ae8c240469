import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePasskeyList } from '../../hooks/account/usePasskeys';
import { ListRow } from '../common';

export function PasskeysRow(): ReactElement {
  const navigation = useNavigation();
  const passkeyCount = usePasskeyList().data?.length;
  const value = passkeyCount === 0 ? 'None' : passkeyCount?.toString();
  return (
    <ListRow
      icon="finger-print"
      title="Passkeys"
      value={value}
      onPress={() => navigation.navigate('Passkeys')}
    />
  );
}
