/** `none` means that the device has no passcode, so nobody can be authenticated. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed';

export interface AuthenticationService {
  /** Rejects if the device cannot be queried, which does not mean that it has no passcode. */
  getMethod: () => Promise<AuthenticationMethod>;
  /** Shows the biometric prompt, with the device passcode as its fallback. Never rejects. */
  authenticate: (promptTitle: string) => Promise<AuthenticationResult>;
}
