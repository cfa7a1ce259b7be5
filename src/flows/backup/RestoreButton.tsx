import { Button, type ButtonVariant } from '../../components/primitives/Button';
import { useLocalization } from '../../i18n/localization';
import { usePickBackup } from './usePickBackup';

export function RestoreButton({ variant }: { variant?: ButtonVariant }) {
  const { t } = useLocalization();
  const { pickBackup, isPicking } = usePickBackup();
  return (
    <Button
      label={t('backup.restore.start')}
      variant={variant}
      isBusy={isPicking}
      onPress={pickBackup}
    />
  );
}
