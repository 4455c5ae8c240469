import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncProblemBanner } from '../../components/account/SyncProblemBanner';
import { JustEndedChallenges } from '../../components/challenges/JustEndedChallenges';
import { IconButton, Screen, TabHeader, TileRow } from '../../components/common';
import { FoodTile } from '../../components/food/FoodTile';
import { TodayHabits } from '../../components/habits/TodayHabits';
import { MeditationTile } from '../../components/meditation/MeditationTile';
import { SprintCard } from '../../components/sprint/SprintCard';
import { ThemeArt } from '../../components/themes/ThemeArt';
import { WaterWidget } from '../../components/water/WaterWidget';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useFormatter();

  return (
    <Screen>
      <View>
        <ThemeArt />
        <TabHeader
          title="Today"
          overline={formatDate(today, 'weekdayDayMonth')}
          actions={
            <>
              <IconButton
                icon="chatbubble-ellipses-outline"
                accessibilityLabel="Send feedback"
                onPress={() => navigation.navigate('Feedback')}
              />
              <IconButton
                icon="add"
                variant="primary"
                accessibilityLabel="Add a habit"
                onPress={() => navigation.navigate('HabitEditor')}
              />
            </>
          }
        />
      </View>
      <SprintCard />
      <SyncProblemBanner />
      <JustEndedChallenges />
      <TodayHabits />
      <WaterWidget />
      <TileRow>
        <MeditationTile />
        <FoodTile />
      </TileRow>
    </Screen>
  );
}
