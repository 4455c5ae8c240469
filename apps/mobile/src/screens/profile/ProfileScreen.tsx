import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { AccountCard } from '../../components/account/AccountCard';
import { AccountActions } from '../../components/account/AccountActions';
import { PasskeysRow } from '../../components/account/PasskeysRow';
import { CalculatorRow } from '../../components/calculator/CalculatorRow';
import { AppText, ListGroup, ListRow, Screen, TabHeader } from '../../components/common';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { ThemePicker } from '../../components/themes/ThemePicker';
import { WeightCard } from '../../components/weight/WeightCard';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Profile" />
      <AccountCard />
      <WeightCard />
      <ThemePicker />
      <ListGroup>
        <CalculatorRow />
        <RemindersRow />
        <PasskeysRow />
        <ListRow
          icon="download-outline"
          title="Export and import"
          onPress={() => navigation.navigate('Transfer')}
        />
      </ListGroup>
      <AccountActions />
      <AppText variant="caption" colour="textSecondary" align="center">
        Moonlap {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
