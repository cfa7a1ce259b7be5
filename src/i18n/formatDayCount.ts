import type { TFunction } from 'i18next';

/** Formats a distance in days: "today", "tomorrow" or "in 3 days". */
export function formatDayCount(dayCount: number, t: TFunction): string {
  if (dayCount <= 1) {
    return dayCount === 1 ? t('common.tomorrow') : t('common.today');
  }
  return t('common.inDays', { dayCount });
}
