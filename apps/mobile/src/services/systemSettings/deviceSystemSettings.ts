import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import type { SystemSettings } from './systemSettings';

export const deviceSystemSettings: SystemSettings = {
  openSettings,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
