import { useState, type ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { EMOJI_CHOICES } from './emojiChoices';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const EMOJIS = Object.keys(EMOJI_CHOICES);
const MIN_COLUMN_WIDTH = MIN_TARGET_SIZE + SPACING.xs;

interface EmojiPickerProps {
  value: string;
  onChange(emoji: string): void;
  /** The ring around the chosen icon. */
  colour?: string;
}

/** One row of icons, and a button that opens all of them. */
export function EmojiPicker({ value, onChange, colour }: EmojiPickerProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowEmojis = EMOJIS.slice(0, Math.floor((width - 2 * SPACING.lg) / MIN_COLUMN_WIDTH) - 1);
  const visibleEmojis = rowEmojis.includes(value) ? rowEmojis : [value, ...rowEmojis.slice(0, -1)];

  function renderOption(emoji: string): ReactElement {
    return (
      <Touchable
        key={emoji}
        role="radio"
        aria-checked={emoji === value}
        accessibilityLabel={`${EMOJI_CHOICES[emoji] ?? emoji} icon`}
        onPress={() => {
          onChange(emoji);
          setIsSheetOpen(false);
        }}
        style={[
          styles.option,
          emoji === value && { borderWidth: 2, borderColor: colour ?? colours.primary },
        ]}
      >
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <FieldLabel text="Icon" />
      <View style={styles.row}>
        {visibleEmojis.map(renderOption)}
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="More icons"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <Sheet title="Pick an icon" onClose={() => setIsSheetOpen(false)}>
          <View style={styles.grid}>
            {EMOJIS.map((emoji) => (
              <View key={emoji} style={styles.cell}>
                {renderOption(emoji)}
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: SPACING.sm - 2 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md - 2 },
  cell: { width: '16.66%', alignItems: 'center' },
  option: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  emoji: { fontSize: 20, color: colours.text },
}));
