import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../screens/account/AccountScreen';
import { PasskeysScreen } from '../screens/account/PasskeysScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { ChallengeEditorScreen } from '../screens/challenges/ChallengeEditorScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { AllHabitsScreen } from '../screens/habits/AllHabitsScreen';
import { HabitEditorScreen } from '../screens/habits/HabitEditorScreen';
import { MeditationScreen } from '../screens/meditation/MeditationScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { PastSprintsScreen } from '../screens/sprint/PastSprintsScreen';
import { ReflectionScreen } from '../screens/sprint/ReflectionScreen';
import { SprintSetupScreen } from '../screens/sprint/SprintSetupScreen';
import { SprintSummaryScreen } from '../screens/sprint/SprintSummaryScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { WaterScreen } from '../screens/water/WaterScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import { loadFoodScreen, loadHabitDetailScreen } from './lazyScreens';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AllHabits" component={AllHabitsScreen} />
      <Stack.Screen name="HabitDetail" getComponent={loadHabitDetailScreen} />
      <Stack.Screen name="SprintSummary" component={SprintSummaryScreen} />
      <Stack.Screen name="Reflection" component={ReflectionScreen} />
      <Stack.Screen name="PastSprints" component={PastSprintsScreen} />
      <Stack.Screen name="Water" component={WaterScreen} />
      <Stack.Screen name="Meditation" component={MeditationScreen} />
      <Stack.Screen name="Food" getComponent={loadFoodScreen} />
      <Stack.Screen name="Weight" component={WeightScreen} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Group
        screenOptions={{ ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }}
      >
        <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
        <Stack.Screen name="SprintSetup" component={SprintSetupScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="ChallengeEditor" component={ChallengeEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
