import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanInput } from '../../hooks/food/requestScan';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, Card, Icon, IconButton, Touchable } from '../common';

const PHOTO_HEIGHT = 148;

interface ScanCardProps {
  input: ScanInput;
  /** Makes a description tappable. */
  onEditText?(): void;
  /** Adds a cross in the corner. */
  onDiscard?(): void;
}

/** The frame of a scan in every state. It starts with the photo or the description. */
export function ScanCard({
  input,
  onEditText,
  onDiscard,
  children,
}: PropsWithChildren<ScanCardProps>): ReactElement {
  const styles = useStyles();
  const isPhoto = input.source === 'photo';

  return (
    <Card style={styles.card}>
      <View style={isPhoto ? styles.photoHeader : styles.textHeader}>
        {isPhoto ? (
          <Image
            source={{ uri: input.photo.uri }}
            accessible
            accessibilityLabel="Your meal photo"
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <Description text={input.text} onPress={onEditText} />
        )}
        {onDiscard && (
          <View style={isPhoto ? styles.photoDiscard : styles.textDiscard}>
            <IconButton
              icon="close"
              variant={isPhoto ? 'outlined' : 'plain'}
              accessibilityLabel="Discard this scan"
              onPress={onDiscard}
            />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

function Description({ text, onPress }: { text: string; onPress?(): void }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const quotation = (
    <AppText variant="label" colour="textSecondary" numberOfLines={2} style={styles.quotation}>
      “{text}”
    </AppText>
  );

  if (!onPress) {
    return <View style={styles.description}>{quotation}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={`Edit the description, ${text}`}
      onPress={() => onPress()}
      style={styles.description}
    >
      {quotation}
      <Icon name="pencil" size={14} colour={colours.primary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { padding: SPACING.lg - 1, borderWidth: 2, borderColor: colours.primary },
  textHeader: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm - 2 },
  textDiscard: { marginRight: -SPACING.md },
  description: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
  },
  quotation: { flexShrink: 1, marginVertical: SPACING.sm + 2 },
  photoHeader: { height: PHOTO_HEIGHT },
  photo: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colours.surfaceMuted },
  photoDiscard: { position: 'absolute', top: SPACING.sm - 2, right: SPACING.sm - 2 },
}));
