import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/tokens';

/** The frame that text fields and date fields share. */
export const useFieldStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
