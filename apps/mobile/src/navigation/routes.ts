import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Today: undefined;
  Sprint: undefined;
  Statistics: undefined;
  Challenges: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AllHabits: undefined;
  HabitDetail: { habitId: string };
  HabitEditor: { habitId?: string; suggestion?: { name: string; icon: string } } | undefined;
  SprintSetup: { sprintId?: string } | undefined;
  Reflection: { sprintId: string };
  SprintSummary: { sprintId: string };
  PastSprints: undefined;
  Water: undefined;
  Meditation: undefined;
  Food: undefined;
  Feedback: undefined;
  ChallengeEditor: undefined;
  Weight: undefined;
  Calculator: undefined;
  Reminders: undefined;
  Passkeys: undefined;
  Transfer: undefined;
  Account: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
