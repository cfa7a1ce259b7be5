import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import type { TextColor } from '../../theme/palettes';
import type { TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const styles = useStyles();
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isCentered ? 'balanced' : undefined}
      {...props}
      // The theme's typography already includes the system's font scale.
      allowFontScaling={false}
      style={[styles[variant], styles[color], isCentered && styles.centered, style]}
    />
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  ...typography,
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onFill: { color: colors.onFill },
  centered: { textAlign: 'center' },
}));
