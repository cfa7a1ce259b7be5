import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </Text>
  );
}
