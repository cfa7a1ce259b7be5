import { useState } from 'react';

import { Section } from '../../components/layout/Section';
import { useOverlayActions } from '../../components/overlays/overlayStore';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { toIsoDate } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { ExportKind } from '../../flows/backup/buildExportFile';
import { EXPORT_ICONS } from '../../flows/backup/exportIcons';
import { useDeleteAllData } from '../../flows/backup/useDeleteAllData';
import { usePickBackup } from '../../flows/backup/usePickBackup';
import { useUndoRestore } from '../../flows/backup/useUndoRestore';
import { useFlowStore } from '../../flows/flowStore';
import { useLocalization } from '../../i18n/localization';
import {
  selectLastBackupAt,
  selectRestoreUndoDeadline,
} from '../../store/selectors/backupSelectors';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { SettingIcon } from './SettingIcon';

export function DataSection() {
  const { t, formatNearDate } = useLocalization();
  const today = useAppStore(selectToday);
  const lastBackupAt = useAppStore(selectLastBackupAt);
  const undoDeadline = useAppStore(selectRestoreUndoDeadline);
  const { readUnreadableData } = useAppActions();
  const { pickBackup, isPicking } = usePickBackup();
  const deleteAllData = useDeleteAllData();
  // Read once: only a launch adds unreadable data, and deleting it unmounts the tabs.
  const [hasUnreadableData] = useState(() => readUnreadableData() !== null);

  const lastBackupText =
    lastBackupAt === null
      ? t('backup.neverMade')
      : t('backup.lastMade', { date: formatNearDate(toIsoDate(lastBackupAt), today) });

  return (
    <Section title={t('backup.section')}>
      <ListGroup>
        <ExportRow exportKind="backup" subtitle={lastBackupText} />
        <ListRow
          leading={<SettingIcon name="backup-restore" />}
          title={t('backup.restore.start')}
          titleVariant="rowLabel"
          hasChevron
          isDisabled={isPicking}
          onPress={pickBackup}
        />
        {undoDeadline !== null && <UndoRestoreRow deadline={undoDeadline} />}
        <ExportRow exportKind="csv" />
        {hasUnreadableData && <ExportRow exportKind="unreadableData" />}
        <ListRow
          leading={<SettingIcon name="trash-can-outline" tone="danger" />}
          title={t('backup.deleteAll.start')}
          titleVariant="rowLabel"
          titleColor="danger"
          onPress={deleteAllData}
        />
      </ListGroup>
    </Section>
  );
}

function ExportRow({ exportKind, subtitle }: { exportKind: ExportKind; subtitle?: string }) {
  const { t } = useLocalization();
  const openSheet = useFlowStore((state) => state.openSheet);
  return (
    <ListRow
      leading={<SettingIcon name={EXPORT_ICONS[exportKind]} />}
      title={t(`backup.export.${exportKind}.title`)}
      titleVariant="rowLabel"
      subtitle={subtitle}
      hasChevron
      onPress={() => openSheet({ kind: 'export', exportKind })}
    />
  );
}

function UndoRestoreRow({ deadline }: { deadline: IsoDate }) {
  const { t, formatDate } = useLocalization();
  const { showDialog } = useOverlayActions();
  const undoRestore = useUndoRestore();

  function confirmUndo() {
    showDialog({
      title: t('backup.undo.title'),
      message: t('backup.undo.message'),
      actions: [
        { label: t('backup.undo.start'), variant: 'danger', onPress: undoRestore },
        { label: t('backup.undo.keep'), variant: 'mutedText' },
      ],
    });
  }

  return (
    <ListRow
      leading={<SettingIcon name="undo-variant" />}
      title={t('backup.undo.start')}
      titleVariant="rowLabel"
      subtitle={t('backup.undo.deadline', { date: formatDate(deadline, 'monthDay') })}
      hasChevron
      onPress={confirmUndo}
    />
  );
}
