import { AMOUNT_CHARACTER_WIDTH_EM } from '../../theme/typography';

const MIN_COLUMN_WIDTH = 48;
const COLUMN_PADDING = 6;

interface ChartLayoutInput {
  chartWidth: number;
  monthCount: number;
  /** The character count of the longest value above a bar. */
  valueLength: number;
  fontSize: number;
}

export interface ChartLayout {
  columnWidth: number;
  visibleColumnCount: number;
}

/** Divides `chartWidth` into whole columns that each fit the longest value on one line. */
export function calculateChartLayout(input: ChartLayoutInput): ChartLayout {
  const { chartWidth, monthCount, valueLength, fontSize } = input;
  const valueWidth = valueLength * fontSize * AMOUNT_CHARACTER_WIDTH_EM + COLUMN_PADDING;
  const fittingColumnCount = Math.floor(chartWidth / Math.max(MIN_COLUMN_WIDTH, valueWidth));
  const visibleColumnCount = Math.min(monthCount, fittingColumnCount);
  return { columnWidth: chartWidth / visibleColumnCount, visibleColumnCount };
}
