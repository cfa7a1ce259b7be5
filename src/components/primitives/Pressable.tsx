import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it cannot lack a role or a label, and it shows the press. */
export function Pressable({ label, role = 'button', style, ...props }: PressableProps) {
  const styles = useStyles();
  return (
    <NativePressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createUseStyles(({ isReduceMotionEnabled }) => ({
  pressed: { opacity: 0.8, transform: [{ scale: isReduceMotionEnabled ? 1 : 0.98 }] },
}));
