/** One error for each of `expectedValues` that `actualValues` lacks. */
export function findMissingValues(
  subject: string,
  actualValues: readonly string[],
  expectedValues: readonly string[],
): string[] {
  return [...new Set(expectedValues)]
    .filter((value) => !actualValues.includes(value))
    .map((value) => `${subject}: missing ${value}`);
}

/** One error for each value that only one list has. Order and duplicates are ignored. */
export function compareValues(
  subject: string,
  actualValues: readonly string[],
  expectedValues: readonly string[],
): string[] {
  const unexpectedValues = [...new Set(actualValues)].filter(
    (value) => !expectedValues.includes(value),
  );
  return [
    ...findMissingValues(subject, actualValues, expectedValues),
    ...unexpectedValues.map((value) => `${subject}: unexpected ${value}`),
  ];
}
