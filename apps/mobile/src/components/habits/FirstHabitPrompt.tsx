import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, EmptyState } from '../common';

const SUGGESTIONS = [
  { name: 'Read', icon: '📚' },
  { name: 'Walk', icon: '🚶' },
  { name: 'Stretch', icon: '🧘' },
];

export function FirstHabitPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      emoji="🌱"
      title="Create your first habit"
      message="Pick something small enough to do on a bad day."
      action={{ title: 'New habit', onPress: () => navigation.navigate('HabitEditor') }}
    >
      <ChipRow style={styles.suggestions}>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion.name}
            title={`${suggestion.icon} ${suggestion.name}`}
            accessibilityLabel={`Start with ${suggestion.name}`}
            onPress={() => navigation.navigate('HabitEditor', { suggestion })}
          />
        ))}
      </ChipRow>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ suggestions: { justifyContent: 'center' } });
