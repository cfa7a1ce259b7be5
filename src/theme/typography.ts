import type { TextStyle } from 'react-native';

interface TypeSpecification {
  size: number;
  lineHeight: number;
  weight: TextStyle['fontWeight'];
  letterSpacing?: number;
  /** The limit of the system's text scale. Text that is already large grows less. */
  maxScale: number;
}

const TYPE_SCALE = {
  amount: { size: 44, lineHeight: 52, weight: '800', letterSpacing: -1.2, maxScale: 1.2 },
  smallAmount: { size: 34, lineHeight: 42, weight: '800', letterSpacing: -1, maxScale: 1.4 },
  screenTitle: { size: 28, lineHeight: 36, weight: '800', letterSpacing: -0.5, maxScale: 1.3 },
  title: { size: 21, lineHeight: 28, weight: '700', letterSpacing: -0.2, maxScale: 1.4 },
  section: { size: 18, lineHeight: 24, weight: '700', maxScale: 1.7 },
  rowTitle: { size: 16, lineHeight: 22, weight: '700', maxScale: 2 },
  rowLabel: { size: 15, lineHeight: 21, weight: '600', maxScale: 2 },
  lead: { size: 16, lineHeight: 24, weight: '400', maxScale: 2 },
  body: { size: 14, lineHeight: 21, weight: '400', maxScale: 2 },
  bodyStrong: { size: 14, lineHeight: 21, weight: '600', maxScale: 2 },
  detail: { size: 13, lineHeight: 18, weight: '400', maxScale: 2 },
  detailStrong: { size: 13, lineHeight: 18, weight: '600', maxScale: 2 },
  label: { size: 12, lineHeight: 16, weight: '600', letterSpacing: 0.5, maxScale: 2 },
  caption: { size: 12, lineHeight: 16, weight: '400', maxScale: 2 },
  captionStrong: { size: 12, lineHeight: 16, weight: '700', maxScale: 2 },
  /** Text in a fixed grid: day numbers, chart values. */
  gridCell: { size: 14, lineHeight: 18, weight: '600', maxScale: 1.4 },
  gridCaption: { size: 11, lineHeight: 14, weight: '500', maxScale: 1.2 },
  /** As in the system's own tab bars, the labels keep their size. */
  tabLabel: { size: 11, lineHeight: 14, weight: '500', maxScale: 1 },
} satisfies Record<string, TypeSpecification>;

/** An upper bound of the mean character width of a bold tabular amount, in ems. */
export const AMOUNT_CHARACTER_WIDTH_EM = 0.62;

export type TextVariant = keyof typeof TYPE_SCALE;

export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

export function createTypography(fontScale: number): Typography {
  const entries = Object.entries<TypeSpecification>(TYPE_SCALE).map(([variant, specification]) => {
    const scale = Math.min(fontScale, specification.maxScale);
    const style: TextStyle = {
      fontSize: specification.size * scale,
      lineHeight: specification.lineHeight * scale,
      fontWeight: specification.weight,
      letterSpacing: specification.letterSpacing,
      fontVariant: ['tabular-nums'],
      textTransform: variant === 'label' ? 'uppercase' : 'none',
    };
    return [variant, style];
  });
  return Object.fromEntries(entries) as Typography;
}
