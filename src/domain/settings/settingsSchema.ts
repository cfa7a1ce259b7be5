import { z } from 'zod';

export const statusSchema = z.enum(['student', 'worker']);
export const sortOrderSchema = z.enum(['nextCharge', 'price', 'name']);
export const accentColorSchema = z.enum(['violet', 'ocean', 'emerald', 'sakura', 'amber']);

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  status: statusSchema,
  language: z.enum(['system', 'en', 'ja']),
  colorScheme: z.enum(['system', 'light', 'dark']),
  sortOrder: sortOrderSchema,
  lockEnabled: z.boolean(),
  notify: z.object({
    usage: z.boolean(),
    trial: z.boolean(),
    cancelReminder: z.boolean(),
    priceRise: z.boolean(),
  }),
  themeColor: accentColorSchema,
  iconName: accentColorSchema,
  plus: z.boolean(),
  /** The catalog version that the subscriptions' prices were last compared with. */
  catalogVersion: z.int().min(0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Status = z.infer<typeof statusSchema>;
export type SortOrder = z.infer<typeof sortOrderSchema>;
export type AccentColor = z.infer<typeof accentColorSchema>;
export type Language = Exclude<Settings['language'], 'system'>;
export type ColorScheme = Exclude<Settings['colorScheme'], 'system'>;

export const DEFAULT_SETTINGS: Settings = {
  isOnboardingComplete: false,
  status: 'worker',
  language: 'system',
  colorScheme: 'system',
  sortOrder: 'nextCharge',
  lockEnabled: false,
  notify: { usage: true, trial: true, cancelReminder: true, priceRise: true },
  themeColor: 'violet',
  iconName: 'violet',
  plus: false,
  catalogVersion: 0,
};
