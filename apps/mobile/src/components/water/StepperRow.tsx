import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { ListRow, Stepper } from '../common';

/** With large text, the stepper moves below its title. */
export function StepperRow({
  title,
  ...stepperProps
}: ComponentProps<typeof Stepper> & { title: string }): ReactElement {
  const stepper = <Stepper {...stepperProps} />;
  if (!useIsCompact()) {
    return <ListRow title={title} trailing={stepper} />;
  }
  return (
    <View style={styles.stacked}>
      <ListRow title={title} />
      {stepper}
    </View>
  );
}

const styles = StyleSheet.create({ stacked: { paddingBottom: SPACING.md } });
