import type { ScanItem } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shortenAlternativeName } from '../../formatting/foodText';
import { SPACING } from '../../theme';
import { AppText, Chip, ChipRow } from '../common';

interface AlternativeChipsProps {
  item: ScanItem;
  /** Keeps the chips on one scrolling line, so that a meal of many items stays short. */
  isSingleLine: boolean;
  onSelect(index: number): void;
}

export function AlternativeChips({
  item,
  isSingleLine,
  onSelect,
}: AlternativeChipsProps): ReactElement {
  const content = (
    <>
      <AppText variant="caption" colour="textSecondary">
        Or was it
      </AppText>
      {item.alternatives.map(({ name }, index) => (
        <Chip
          key={index}
          title={shortenAlternativeName(name, item.food.name)}
          accessibilityLabel={`Change to ${name}`}
          onPress={() => onSelect(index)}
        />
      ))}
    </>
  );

  if (!isSingleLine) {
    return <ChipRow style={styles.chips}>{content}</ChipRow>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.chips, styles.line]}
      contentContainerStyle={styles.lineContent}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -2, marginBottom: SPACING.md },
  line: { marginHorizontal: 1 - SPACING.lg },
  lineContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg - 1 },
});
