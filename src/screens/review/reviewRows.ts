import type { ResolvedSuggestion, SuggestionGroup } from '../../domain/suggestions/suggestionLists';
import type { SuggestionType } from '../../domain/suggestions/suggestionSchema';

export type ReviewRow = { key: string } & (
  | { kind: 'groupHeader'; type: SuggestionType }
  | { kind: 'suggestion'; suggestion: ResolvedSuggestion }
  | { kind: 'hiddenHeader' }
  | { kind: 'hiddenSuggestion'; suggestion: ResolvedSuggestion; isLast: boolean }
);

/** Flattens the groups and the hidden suggestions into the rows of one virtualized list. */
export function buildReviewRows(
  groups: SuggestionGroup[],
  hiddenSuggestions: ResolvedSuggestion[],
  isHiddenExpanded: boolean,
): ReviewRow[] {
  const rows: ReviewRow[] = [];
  for (const { type, suggestions } of groups) {
    rows.push({ kind: 'groupHeader', key: type, type });
    for (const suggestion of suggestions) {
      rows.push({ kind: 'suggestion', key: suggestion.key, suggestion });
    }
  }
  if (hiddenSuggestions.length > 0) {
    rows.push({ kind: 'hiddenHeader', key: 'hidden' });
  }
  if (isHiddenExpanded) {
    hiddenSuggestions.forEach((suggestion, index) => {
      const isLast = index === hiddenSuggestions.length - 1;
      rows.push({ kind: 'hiddenSuggestion', key: suggestion.key, suggestion, isLast });
    });
  }
  return rows;
}
