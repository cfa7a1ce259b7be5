import { useEffect, useRef, useState } from 'react';

import { formatYen } from '../../i18n/formatters';
import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { Text } from './Text';
import { type AmountVariant, useAmountStyle } from './useAmountStyle';

const FRAME_COUNT = Math.round(ANIMATION_DURATION_MS / (1000 / 60));

/** Returns a value that counts from the previous `target` to the current one. */
function useCountedValue(target: number): number {
  const { isReduceMotionEnabled } = useTheme();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const start = valueRef.current;
    if (start === target || isReduceMotionEnabled) {
      return;
    }
    let frameIndex = 0;
    let frameRequest = requestAnimationFrame(function drawFrame() {
      frameIndex += 1;
      const progress = 1 - (1 - frameIndex / FRAME_COUNT) ** 3;
      valueRef.current = Math.round(start + (target - start) * progress);
      setValue(valueRef.current);
      if (frameIndex < FRAME_COUNT) {
        frameRequest = requestAnimationFrame(drawFrame);
      }
    });
    return () => {
      cancelAnimationFrame(frameRequest);
    };
  }, [target, isReduceMotionEnabled]);

  return isReduceMotionEnabled ? target : value;
}

interface AmountProps {
  /** Names the amount for screen readers, which read "<label>, <amount>". */
  label: string;
  amountYen: number;
  color?: TextColor;
  variant?: AmountVariant;
}

/** The large amount of a hero card. It counts to a new value and shrinks to stay on one line. */
export function Amount({ label, amountYen, color, variant = 'amount' }: AmountProps) {
  const countedYen = useCountedValue(amountYen);
  const amountText = formatYen(amountYen);
  const style = useAmountStyle(amountText, variant);
  return (
    <Text aria-label={`${label}, ${amountText}`} variant={variant} color={color} style={style}>
      {formatYen(countedYen)}
    </Text>
  );
}
