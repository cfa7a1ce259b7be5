import type { UsageFrequency } from '../../domain/usage/usageSchema';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../primitives/Icon';

export const USAGE_STYLES: Record<UsageFrequency, { icon: IconName; tone: Tone }> = {
  weekly: { icon: 'calendar-check', tone: 'success' },
  few: { icon: 'calendar-minus', tone: 'warning' },
  none: { icon: 'sleep', tone: 'danger' },
};
