import { INPUT_LIMITS } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { formatQuietHours } from '../../formatting/waterText';
import { useFormatter } from '../../hooks/useFormatter';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { useWaterSettings } from '../../hooks/water/useWaterSettings';
import { ListGroup, ListRow } from '../common';
import { QuietHoursSheet } from './QuietHoursSheet';
import { StepperRow } from './StepperRow';
import { WaterRemindersRow } from './WaterRemindersRow';

export function WaterSettingsCard(): ReactElement {
  const formatter = useFormatter();
  const settings = useWaterSettings();
  const { updateSettings } = useWaterActions();
  const [isEditingQuietHours, setIsEditingQuietHours] = useState(false);

  return (
    <>
      <ListGroup>
        <StepperRow
          title="Daily goal"
          accessibilityLabel="daily goal"
          value={settings.goal}
          range={INPUT_LIMITS.waterGoal}
          onChange={(goal) => updateSettings({ goal })}
        />
        <WaterRemindersRow />
        <StepperRow
          title="Remind me every"
          accessibilityLabel="reminder interval"
          value={settings.intervalHours}
          range={INPUT_LIMITS.waterIntervalHours}
          formatValue={(hours) => `${hours} h`}
          onChange={(intervalHours) => updateSettings({ intervalHours })}
        />
        <ListRow
          icon="moon-outline"
          title="Quiet hours"
          value={formatQuietHours(formatter, settings)}
          onPress={() => setIsEditingQuietHours(true)}
        />
      </ListGroup>
      {isEditingQuietHours && (
        <QuietHoursSheet
          settings={settings}
          onChange={updateSettings}
          onClose={() => setIsEditingQuietHours(false)}
        />
      )}
    </>
  );
}
