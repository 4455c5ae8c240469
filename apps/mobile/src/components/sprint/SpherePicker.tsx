import type { Sphere } from '@moonlap/api-client';
import { MINUTES_PER_HOUR, SPHERE_NAMES, type SphereEnergy } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { applyOpacity, createThemedStyles, RADIUS, SPACING, SPHERE_COLOURS } from '../../theme';
import { AppText, Touchable } from '../common';
import { SphereDot } from './SphereDot';

interface SpherePickerProps {
  energies: readonly SphereEnergy[];
  value: Sphere;
  onChange(sphere: Sphere): void;
}

export function SpherePicker({ energies, value, onChange }: SpherePickerProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatDuration, formatHours } = useSprintFormatter();

  function describeRemainder(minutes: number): string {
    if (minutes === 0) {
      return 'Plan met';
    }
    return minutes < MINUTES_PER_HOUR
      ? `${formatDuration(minutes)} left`
      : `${formatHours(minutes)} h left`;
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel="Sphere"
      style={[styles.options, !isCompact && styles.row]}
    >
      {energies.map(({ sphere, remainingMinutes }) => {
        const isSelected = sphere === value;
        const detail = describeRemainder(remainingMinutes);
        const selectedStyle = {
          borderColor: SPHERE_COLOURS[sphere],
          backgroundColor: applyOpacity(SPHERE_COLOURS[sphere], 0.12),
        };
        return (
          <Touchable
            key={sphere}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${SPHERE_NAMES[sphere]}, ${detail}`}
            onPress={() => onChange(sphere)}
            style={[
              styles.option,
              isCompact ? styles.wideOption : styles.narrowOption,
              isSelected && selectedStyle,
            ]}
          >
            <SphereDot sphere={sphere} />
            <AppText
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={isCompact ? styles.wideName : styles.narrowName}
            >
              {SPHERE_NAMES[sphere]}
            </AppText>
            <AppText
              variant="caption"
              align="center"
              colour={isSelected ? 'text' : 'textSecondary'}
            >
              {detail}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  options: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colours.border,
  },
  narrowOption: { flex: 1, paddingVertical: SPACING.md + 2 },
  narrowName: { marginTop: SPACING.xs + 2, fontSize: 14 },
  wideOption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    padding: SPACING.md,
  },
  wideName: { flexGrow: 1, fontSize: 14 },
}));
