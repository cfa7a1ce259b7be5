import type { IconName } from '../../components/primitives/Icon';
import type { ExportKind } from './buildExportFile';

export const EXPORT_ICONS: Record<ExportKind, IconName> = {
  backup: 'tray-arrow-up',
  csv: 'file-delimited-outline',
  unreadableData: 'file-alert-outline',
};
