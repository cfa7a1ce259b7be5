import { createRequiredContext } from '../../createRequiredContext';
import type { useReviewSelection } from './useReviewSelection';

/** Carries each tick to the summary and the cards, so that the list itself does not render again. */
export const [SelectionContext, useSelectionContext] =
  createRequiredContext<ReturnType<typeof useReviewSelection>>('Selection');
