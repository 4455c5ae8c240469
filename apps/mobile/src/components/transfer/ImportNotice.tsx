import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, EmptyState, Icon } from '../common';

interface ImportNoticeProps {
  emoji: string;
  title: string;
  message: string;
  fileName?: string;
  /** The actions. */
  children: ReactNode;
}

/** The card of every stage of an import except the preview. */
export function ImportNotice({ fileName, children, ...texts }: ImportNoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(`${texts.title}. ${texts.message}`);
  return (
    <View style={styles.container}>
      <EmptyState {...texts}>
        {fileName !== undefined && (
          <View style={styles.file}>
            <Icon name="document-outline" size={15} />
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {fileName}
            </AppText>
          </View>
        )}
        <View style={styles.actions}>{children}</View>
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxxl },
  file: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surfaceMuted,
  },
  name: { flexShrink: 1 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
