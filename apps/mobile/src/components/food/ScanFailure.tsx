import { ApiError } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../formatting/errorText';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import type { ScanInput } from '../../hooks/food/requestScan';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { SPACING } from '../../theme';
import { AppText, Button, IconBadge, type IconName } from '../common';
import { ScanCard } from './ScanCard';

interface Failure {
  icon: IconName;
  title: string;
  message: string;
  /** `rephrase` is for an input that would fail again. */
  remedy: 'retry' | 'renew' | 'rephrase';
}

function explainFailure(error: Error, source: ScanInput['source']): Failure {
  const inputName = source === 'photo' ? 'photo' : 'description';
  switch (error instanceof ApiError ? error.code : null) {
    case 'no_food_found':
      return {
        icon: 'search',
        title: 'No food found',
        message:
          source === 'photo'
            ? 'Try a closer photo of one dish, or tell us what it is.'
            : 'Name the foods plainly, like “rice with chicken”.',
        remedy: 'rephrase',
      };
    case 'timeout':
      return {
        icon: 'hourglass-outline',
        title: 'Try again or describe in text',
        message: `That took too long. Your ${inputName} is still here.`,
        remedy: 'retry',
      };
    case 'premium_required':
      return {
        icon: 'lock-closed',
        title: 'Your Premium has ended',
        message: `Renew it to scan this ${inputName}. Your log stays yours either way.`,
        remedy: 'renew',
      };
    default:
      return {
        icon: 'alert-circle-outline',
        title: 'Not scanned yet',
        message: describeError(error),
        remedy: 'retry',
      };
  }
}

interface ScanFailureProps {
  input: ScanInput;
  error: Error;
  onRetry(): void;
  onDescribe(): void;
  onDiscard(): void;
}

export function ScanFailure({
  input,
  error,
  onRetry,
  onDescribe,
  onDiscard,
}: ScanFailureProps): ReactElement {
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const { showPaywall } = useOverlays();
  const { icon, title, message, remedy } = explainFailure(error, input.source);
  useAnnouncement(`${title}. ${message}`);

  async function renewAndRetry(): Promise<void> {
    if (await showPaywall('foodScanner')) {
      onRetry();
    }
  }

  const buttonProps = { size: 'small', isDisabled: !isOnline, style: styles.button } as const;
  return (
    <ScanCard input={input} onDiscard={onDiscard}>
      <View style={styles.summary}>
        {!isCompact && <IconBadge icon={icon} />}
        <View style={styles.texts}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          <AppText variant="label" colour="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        {remedy === 'retry' && <Button {...buttonProps} title="Try again" onPress={onRetry} />}
        {remedy === 'renew' ? (
          <Button {...buttonProps} title="Renew Premium" onPress={renewAndRetry} />
        ) : (
          <Button
            {...buttonProps}
            title={input.source === 'photo' ? 'Describe in text' : 'Edit description'}
            variant={remedy === 'rephrase' ? 'primary' : 'secondary'}
            onPress={onDescribe}
          />
        )}
      </View>
    </ScanCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
