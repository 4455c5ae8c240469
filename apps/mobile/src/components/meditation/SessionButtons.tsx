import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type {
  MeditationController,
  MeditationState,
} from '../../hooks/meditation/meditationController';
import { Button } from '../common';

interface SessionButtonsProps {
  status: MeditationState['status'];
  controller: MeditationController;
  onBegin(): void;
}

export function SessionButtons({ status, controller, onBegin }: SessionButtonsProps): ReactElement {
  const navigation = useNavigation();

  switch (status) {
    case 'idle':
    case 'previewing':
      return <Button title="Begin" icon="play" onPress={onBegin} style={styles.button} />;
    case 'running':
    case 'paused':
      return (
        <>
          <Button
            title="End"
            variant="secondary"
            onPress={() => controller.endSession()}
            style={styles.button}
          />
          {status === 'running' ? (
            <Button
              title="Pause"
              icon="pause"
              onPress={() => controller.pauseSession()}
              style={styles.button}
            />
          ) : (
            <Button
              title="Resume"
              icon="play"
              onPress={() => controller.resumeSession()}
              style={styles.button}
            />
          )}
        </>
      );
    case 'completed':
    case 'endedEarly':
      return (
        <>
          <Button
            title="Again"
            variant="secondary"
            onPress={() => controller.resetSession()}
            style={styles.button}
          />
          <Button title="Done" onPress={() => navigation.goBack()} style={styles.button} />
        </>
      );
  }
}

const styles = StyleSheet.create({ button: { flex: 1 } });
