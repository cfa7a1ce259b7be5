import type { TFunction } from 'i18next';

import { type BackupFailure, MAX_BACKUP_SIZE_MB } from '../../domain/backup/backupFile';
import { MAX_SUBSCRIPTION_COUNT } from '../../domain/subscriptions/subscriptionSchema';
import { formatInteger } from '../../i18n/formatters';

export function describeBackupFailure(cause: BackupFailure, t: TFunction): string {
  switch (cause.kind) {
    case 'tooLarge':
      return t('backup.failure.tooLarge', { maxSizeMb: MAX_BACKUP_SIZE_MB });
    case 'tooManySubscriptions':
      return t('backup.failure.tooManySubscriptions', {
        maxCount: formatInteger(MAX_SUBSCRIPTION_COUNT),
      });
    case 'invalidField':
      return t('backup.failure.invalidField', { path: cause.path });
    case 'duplicateId':
      return t('backup.failure.duplicateId', { table: cause.table, id: cause.id });
    case 'orphanedAnswer':
      return t('backup.failure.orphanedAnswer', { id: cause.answerId });
    default:
      return t(`backup.failure.${cause.kind}`);
  }
}
