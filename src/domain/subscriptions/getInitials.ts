const LATIN_WORD_START = /^[A-Za-z0-9]/;
const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~「『【〈《]+/;

/** Returns the letters of a lettered tile: two for a Latin name of several words, otherwise one. */
export function getInitials(name: string): string {
  const words = name
    .normalize('NFKC')
    .split(/\s+/)
    .map((word) => word.replace(LEADING_PUNCTUATION, ''))
    .filter((word) => word !== '');
  const [firstWord = name, secondWord = ''] = words;
  const [firstLetter = ''] = Array.from(firstWord);
  const isLatinPair = LATIN_WORD_START.test(firstWord) && LATIN_WORD_START.test(secondWord);
  return (isLatinPair ? firstLetter + secondWord.charAt(0) : firstLetter).toUpperCase();
}
