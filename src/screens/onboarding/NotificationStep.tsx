import { useState } from 'react';

import { Section } from '../../components/layout/Section';
import { useBackPress } from '../../components/overlays/useBackPress';
import { AppMark } from '../../components/primitives/AppMark';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import { useNotificationPermission } from '../../flows/notifications/useNotificationPermission';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { StepLayout } from './StepLayout';

export function NotificationStep({ onBack }: { onBack: () => void }) {
  const { t } = useLocalization();
  const { updateSettings } = useAppActions();
  const { requestPermission } = useNotificationPermission();
  const [isRequesting, setIsRequesting] = useState(false);
  useBackPress(onBack);

  function completeOnboarding() {
    updateSettings({ isOnboardingComplete: true });
  }

  async function allowNotifications() {
    setIsRequesting(true);
    await requestPermission();
    setIsRequesting(false);
    completeOnboarding();
  }

  return (
    <StepLayout
      stepNumber={2}
      illustration={<IconBadge name="bell-ring-outline" size={88} />}
      title={t('onboarding.notificationsTitle')}
      message={t('onboarding.notificationsMessage')}
      footer={
        <>
          <Button
            label={t('onboarding.allowNotifications')}
            isBusy={isRequesting}
            onPress={() => void allowNotifications()}
          />
          <Button label={t('common.notNow')} variant="mutedText" onPress={completeOnboarding} />
        </>
      }
    >
      <Section title={t('onboarding.exampleLabel')}>
        <ExampleNotification
          title={t('onboarding.exampleUsageTitle')}
          body={t('onboarding.exampleUsageBody')}
        />
        <ExampleNotification
          title={t('onboarding.exampleTrialTitle')}
          body={t('onboarding.exampleTrialBody')}
        />
      </Section>
    </StepLayout>
  );
}

function ExampleNotification({ title, body }: { title: string; body: string }) {
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<AppMark size={36} />}
        title={title}
        titleVariant="rowLabel"
        subtitle={body}
      />
    </Card>
  );
}
