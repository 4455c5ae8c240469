import { useCallback, useRef, useState, type RefObject } from 'react';
import type { Photo, ViewfinderHandle } from '../../services/camera/camera';
import { useServices } from '../useServices';

export type ShutterStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'unavailable';

interface Shutter {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  status: ShutterStatus;
  markReady(): void;
  markUnavailable(): void;
  takePhoto(): Promise<void>;
}

export function useShutter(onCapture: (photo: Photo) => void): Shutter {
  const { haptics } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<ShutterStatus>('starting');
  const markReady = useCallback(() => setStatus('ready'), []);
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  async function takePhoto(): Promise<void> {
    setStatus('capturing');
    haptics.playImpact();
    const photo = await viewfinderRef.current?.takePhoto().catch(() => null);
    if (!photo) {
      setStatus('captureFailed');
    } else if (viewfinderRef.current) {
      onCapture(photo);
    } else {
      // The camera was closed during the capture.
      photo.deleteFile();
    }
  }

  return { viewfinderRef, status, markReady, markUnavailable, takePhoto };
}
