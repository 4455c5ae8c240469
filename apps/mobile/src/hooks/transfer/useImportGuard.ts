import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlays } from '../ui/useOverlays';

/** Asks before the screen is left while an import is writing, because leaving stops it. */
export function useImportGuard(isWriting: boolean): void {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();

  usePreventRemove(isWriting, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: 'Stop importing?',
      message: 'What has arrived so far stays. Import the same file again to add the rest.',
      confirmTitle: 'Stop',
      cancelTitle: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
