import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePasskeyOffer } from '../../hooks/account/usePasskeyOffer';
import { usePasskeyRegistration } from '../../hooks/account/usePasskeys';
import { useOverlayState } from '../../hooks/ui/overlayStore';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { SPACING } from '../../theme';
import { AppText, Banner, Button, IconBadge, Sheet } from '../common';

export function PasskeyOfferHost(): ReactElement | null {
  const { isOpen, closeOffer } = usePasskeyOffer();
  const isDialogOpen = useOverlayState((state) => state.dialog !== null);

  if (!isOpen || isDialogOpen) {
    return null;
  }
  return (
    <Sheet title="Passkey offer" isTitleHidden onClose={closeOffer}>
      <PasskeyOffer onClose={closeOffer} />
    </Sheet>
  );
}

function PasskeyOffer({ onClose }: { onClose(): void }): ReactElement {
  const { showToast } = useOverlays();
  const { addPasskey, isAdding, errorText } = usePasskeyRegistration(() => {
    showToast({ message: 'Passkey added' });
    onClose();
  });

  return (
    <>
      <View style={styles.summary}>
        <IconBadge icon="finger-print" size={84} />
        <AppText role="heading" variant="subtitle" align="center">
          Skip the code next time
        </AppText>
        <AppText colour="textSecondary" align="center">
          With a passkey you sign in the way you unlock your phone. You can also add one later, in
          Profile.
        </AppText>
      </View>
      {errorText && <Banner icon="alert-circle-outline" tone="danger" message={errorText} />}
      <Button title="Add a passkey" isLoading={isAdding} onPress={addPasskey} />
      <Button
        title="Not now"
        variant="text"
        size="small"
        onPress={onClose}
        style={styles.decline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  decline: { marginVertical: -SPACING.sm },
});
