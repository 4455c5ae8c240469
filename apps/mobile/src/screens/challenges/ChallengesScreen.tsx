import { INPUT_LIMITS, truncateText } from '@moonlap/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  ChallengeSkeletons,
  EmptyChallengeList,
  StaleListBanner,
} from '../../components/challenges/ChallengeListStatus';
import { ChallengeRow } from '../../components/challenges/ChallengeRow';
import { OwnChallenges } from '../../components/challenges/OwnChallenges';
import {
  IconButton,
  ScreenFrame,
  SectionHeader,
  TabHeader,
  TextField,
  useScreenContentStyle,
} from '../../components/common';
import { useChallengeList } from '../../hooks/challenges/useChallengeList';
import { useHabitList } from '../../hooks/habits/useHabitList';
import { useDebouncedValue } from '../../hooks/ui/useDebouncedValue';
import { SPACING, useTheme } from '../../theme';

const SEARCH_DELAY_MS = 300;
/** Leaves room for two results between the search field and the keyboard. */
const KEYBOARD_OFFSET = 180;

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

export function ChallengesScreen(): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const contentStyle = useScreenContentStyle();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const [searchText, setSearchText] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const search = useDebouncedValue(
    truncateText(searchText, INPUT_LIMITS.challengeTitle.max),
    SEARCH_DELAY_MS,
  );
  const list = useChallengeList(search);
  const runningIds = new Set(useHabitList().activeHabits.map(({ challengeId }) => challengeId));

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await list.reloadList();
    setIsRefreshing(false);
  }

  const header = (
    <View style={styles.header}>
      <TabHeader
        title="Challenges"
        actions={
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel="New challenge"
            onPress={() => navigation.navigate('ChallengeEditor')}
          />
        }
      />
      <StaleListBanner list={list} />
      <OwnChallenges joined={list.joined} />
      <SectionHeader title="Shared challenges" />
      <TextField
        label="Search challenges"
        isLabelHidden
        icon="search"
        placeholder="Search"
        value={searchText}
        onChangeText={setSearchText}
        returnKeyType="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
    </View>
  );

  return (
    <ScreenFrame>
      <FlatList
        ref={listRef}
        data={list.challenges}
        extraData={runningIds}
        renderItem={({ item }) => (
          <ChallengeRow challenge={item} isJoined={runningIds.has(item.id)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyChallengeList list={list} search={search} />}
        ListFooterComponent={list.isLoadingNextPage ? <ChallengeSkeletons rowCount={1} /> : null}
        onEndReached={list.loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colours.primary}
            colors={[colours.primary]}
            progressBackgroundColor={colours.surface}
          />
        }
        renderScrollComponent={renderScrollView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.rows]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.xs },
  rows: { gap: SPACING.sm },
});
