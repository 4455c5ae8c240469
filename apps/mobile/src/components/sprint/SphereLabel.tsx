import type { Sphere } from '@moonlap/api-client';
import { SPHERE_NAMES } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../common';
import { SphereDot } from './SphereDot';

const DOT_SIZE = 10;

interface SphereLabelProps {
  sphere: Sphere;
  detail: string;
  detailVariant?: 'label' | 'caption';
}

/** A sphere's dot and name, with a line of detail under the name. */
export function SphereLabel({
  sphere,
  detail,
  detailVariant = 'label',
}: SphereLabelProps): ReactElement {
  return (
    <View accessible accessibilityLabel={`${SPHERE_NAMES[sphere]}, ${detail}`}>
      <View style={styles.title}>
        <SphereDot sphere={sphere} size={DOT_SIZE} />
        <AppText weight="bold">{SPHERE_NAMES[sphere]}</AppText>
      </View>
      <AppText variant={detailVariant} colour="textSecondary" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { marginStart: DOT_SIZE + SPACING.sm },
});
