import { Platform } from 'react-native';
import type { AppIconService } from '../AppIconService';
import NativeAppIcon from './specs/NativeAppIcon';

export function createAppIconService(): AppIconService {
  return {
    // Android may finish the task that was started from the launcher alias being disabled.
    mayCloseAppOnChange: Platform.OS === 'android',
    setIcon: (iconName) => NativeAppIcon.setIcon(iconName),
  };
}
