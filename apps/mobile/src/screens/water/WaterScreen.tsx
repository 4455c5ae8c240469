import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components/common';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { WaterCounter } from '../../components/water/WaterCounter';
import { WaterSettingsCard } from '../../components/water/WaterSettingsCard';
import { WaterWeek } from '../../components/water/WaterWeek';
import { useWaterSettings } from '../../hooks/water/useWaterSettings';

export function WaterScreen(): ReactElement {
  const { remindersEnabled } = useWaterSettings();
  return (
    <Screen header={<StackHeader title="Water" />}>
      <WaterCounter />
      <WaterWeek />
      <PermissionBanner hasReminders={remindersEnabled} />
      <WaterSettingsCard />
    </Screen>
  );
}
