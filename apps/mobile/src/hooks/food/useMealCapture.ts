import { useState } from 'react';
import { useIsPremium } from '../data/useIsPremium';
import type { DialogRequest } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import type { ScanInput } from './requestScan';
import type { FoodScanner } from './useFoodScan';

export type CaptureMethod = 'camera' | 'library' | 'text';

const REPLACE_RESULT_DIALOG: DialogRequest = {
  title: 'Replace this result?',
  message: 'It hasn’t been added to your log yet.',
  confirmTitle: 'Replace',
  cancelTitle: 'Keep it',
  isDestructive: true,
};

export interface MealCapture {
  /** The camera, picker or description form that is open. */
  activeMethod: CaptureMethod | null;
  isCameraDenied: boolean;
  /** Opens `method` after the paywall, and after asking about an unsaved result. */
  startCapture(method: CaptureMethod): Promise<void>;
  /** Opens the description form without asking first. */
  editDescription(): void;
  submitInput(input: ScanInput): void;
  closeCapture(): void;
  openCameraSettings(): void;
}

/** Leads from a tap on Camera, Library or Describe to the start of a scan. */
export function useMealCapture({ state, startScan }: FoodScanner): MealCapture {
  const { camera, systemSettings } = useServices();
  const { showDialog, showPaywall, showToast } = useOverlays();
  const isPremium = useIsPremium();
  const [activeMethod, setActiveMethod] = useState<CaptureMethod | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function submitInput(input: ScanInput): void {
    setActiveMethod(null);
    setIsCameraDenied(false);
    startScan(input);
  }

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    setActiveMethod(isGranted ? 'camera' : null);
  }

  async function openLibrary(): Promise<void> {
    setActiveMethod('library');
    try {
      const photo = await camera.pickPhoto();
      if (photo) {
        submitInput({ source: 'photo', photo });
      }
    } catch {
      showToast({ message: 'That photo couldn’t be opened. Try another one.' });
    } finally {
      setActiveMethod(null);
    }
  }

  function editDescription(): void {
    setActiveMethod('text');
  }

  async function startCapture(method: CaptureMethod): Promise<void> {
    if (!isPremium && !(await showPaywall('foodScanner'))) {
      return;
    }
    if (state.status === 'ready' && !(await showDialog(REPLACE_RESULT_DIALOG))) {
      return;
    }
    await { camera: openCamera, library: openLibrary, text: editDescription }[method]();
  }

  function openCameraSettings(): void {
    setIsCameraDenied(false);
    void systemSettings.openSettings();
  }

  return {
    activeMethod,
    isCameraDenied,
    startCapture,
    editDescription,
    submitInput,
    closeCapture: () => setActiveMethod(null),
    openCameraSettings,
  };
}
