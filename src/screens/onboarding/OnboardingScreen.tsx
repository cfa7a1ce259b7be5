import { useState } from 'react';

import { NotificationStep } from './NotificationStep';
import { StatusStep } from './StatusStep';

export function OnboardingScreen() {
  const [step, setStep] = useState<'status' | 'notifications'>('status');
  return step === 'status' ? (
    <StatusStep onContinue={() => setStep('notifications')} />
  ) : (
    <NotificationStep onBack={() => setStep('status')} />
  );
}
