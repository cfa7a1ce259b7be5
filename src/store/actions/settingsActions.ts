import { type Settings, settingsSchema } from '../../domain/settings/settingsSchema';
import type { ActionContext } from '../actionContext';

export function createSettingsActions({ writeData }: ActionContext) {
  return {
    updateSettings: (values: Partial<Settings>): boolean =>
      writeData((data) => ({
        ...data,
        settings: settingsSchema.parse({ ...data.settings, ...values }),
      })),
  };
}
