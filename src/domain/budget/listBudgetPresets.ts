import { MAX_AMOUNT_YEN } from '../input/fieldSchemas';

const PRESET_FRACTIONS = [0.9, 0.75, 0.5];

/** Returns round budgets below `totalYen`, largest first. */
export function listBudgetPresets(totalYen: number): number[] {
  const stepYen = totalYen >= 5000 ? 500 : 100;
  const presets = PRESET_FRACTIONS.map((fraction) =>
    Math.min(MAX_AMOUNT_YEN, Math.floor((totalYen * fraction) / stepYen) * stepYen),
  );
  return [...new Set(presets)].filter((presetYen) => presetYen > 0);
}
