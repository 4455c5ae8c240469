import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMPORT_SOURCE_NAMES, listOtherRecordCounts } from '../../formatting/importPlanText';
import type { ImportPreview } from '../../hooks/transfer/useImport';
import { useFormatter } from '../../hooks/useFormatter';
import { FIXED_COLOURS, RADIUS, SPACING } from '../../theme';
import { AppText, GradientCard } from '../common';

function Figure({ count, noun }: { count: number; noun: string }): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View accessible>
      <AppText variant="title" colour="onGradient">
        {formatNumber(count)}
      </AppText>
      <AppText variant="label" colour="onGradientSecondary">
        {count === 1 ? noun : `${noun}s`}
      </AppText>
    </View>
  );
}

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { plan, fileName } = preview;
  const otherCounts = listOtherRecordCounts(plan, useFormatter());
  return (
    <GradientCard>
      <View>
        <AppText role="heading" variant="heading" colour="onGradient">
          From {IMPORT_SOURCE_NAMES[plan.source]}
        </AppText>
        <AppText
          variant="caption"
          colour="onGradientSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {fileName}
        </AppText>
      </View>
      {plan.changes.length === 0 ? (
        <AppText variant="subtitle" colour="onGradient">
          Nothing new to add
        </AppText>
      ) : (
        <View style={styles.figures}>
          <Figure count={plan.counts.habits} noun="new habit" />
          <Figure count={plan.counts.checkIns} noun="check-in" />
        </View>
      )}
      {otherCounts.length > 0 && (
        <View style={styles.tags}>
          {otherCounts.map((text) => (
            <View key={text} style={styles.tag}>
              <AppText variant="caption" weight="semiBold" colour="onGradient">
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxxl },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: FIXED_COLOURS.trackOnGradient,
  },
});
