import type { AppStoreState } from '../appStoreState';

type Selector<Value> = (state: AppStoreState) => Value;

/** Returns a selector that calls `compute` again only when an input's reference changes. */
export function createSelector<Inputs extends unknown[], Result>(
  inputSelectors: [...{ [Index in keyof Inputs]: Selector<Inputs[Index]> }],
  compute: (...inputs: Inputs) => Result,
): Selector<Result> {
  // A state keeps its result even after the selector has run on the state of another store.
  const entriesByState = new WeakMap<AppStoreState, { inputs: Inputs; result: Result }>();
  let lastEntry: { inputs: Inputs; result: Result } | undefined;

  return (state) => {
    const entry = entriesByState.get(state);
    if (entry !== undefined) {
      return entry.result;
    }
    const inputs = inputSelectors.map((selectInput) => selectInput(state)) as Inputs;
    if (!lastEntry?.inputs.every((input, index) => input === inputs[index])) {
      lastEntry = { inputs, result: compute(...inputs) };
    }
    entriesByState.set(state, lastEntry);
    return lastEntry.result;
  };
}
