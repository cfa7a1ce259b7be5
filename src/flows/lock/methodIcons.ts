import type { IconName } from '../../components/primitives/Icon';
import type { AuthenticationMethod } from '../../services/AuthenticationService';

export const METHOD_ICONS: Record<AuthenticationMethod, IconName> = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  biometrics: 'fingerprint',
  passcode: 'dialpad',
  none: 'lock-outline',
};
