import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import type { IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import { RadioIndicator } from '../../components/primitives/RadioIndicator';
import { type Status, statusSchema } from '../../domain/settings/settingsSchema';
import { RestoreButton } from '../../flows/backup/RestoreButton';
import { useLocalization } from '../../i18n/localization';
import { selectStatus } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { LogoRow } from './LogoRow';
import { StepLayout } from './StepLayout';

const STATUS_ICONS: Record<Status, IconName> = {
  student: 'school-outline',
  worker: 'briefcase-outline',
};

export function StatusStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useLocalization();
  const selectedStatus = useAppStore(selectStatus);
  const { updateSettings } = useAppActions();

  return (
    <StepLayout
      stepNumber={1}
      illustration={<LogoRow />}
      title={t('onboarding.statusTitle')}
      message={t('onboarding.statusMessage')}
      footer={
        <>
          <Button label={t('common.continue')} onPress={onContinue} />
          <RestoreButton variant="mutedText" />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('onboarding.statusLabel')} style={styles.options}>
        {statusSchema.options.map((status) => (
          <Card
            key={status}
            variant={status === selectedStatus ? 'selected' : 'plain'}
            isPadded={false}
          >
            <ListRow
              role="radio"
              aria-checked={status === selectedStatus}
              leading={<IconBadge name={STATUS_ICONS[status]} />}
              title={t(`common.status.${status}`)}
              subtitle={t(`onboarding.statusHint.${status}`)}
              accessory={<RadioIndicator isSelected={status === selectedStatus} />}
              onPress={() => updateSettings({ status })}
            />
          </Card>
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
