import type { TextStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AMOUNT_CHARACTER_WIDTH_EM } from '../../theme/typography';

export type AmountVariant = 'amount' | 'smallAmount';

/** The text size of `variant`, reduced until `text` fits on one line of a hero card. */
export function useAmountStyle(
  text: string,
  variant: AmountVariant = 'amount',
): TextStyle & { fontSize: number } {
  const { typography, contentWidth } = useTheme();
  const availableWidth = contentWidth - 2 * spacing.xl;
  const fittingSize = availableWidth / (text.length * AMOUNT_CHARACTER_WIDTH_EM);
  return { fontSize: Math.min(typography[variant].fontSize, fittingSize) };
}
