const WORD_JOINER = '\u2060';

const JAPANESE_RUN_PATTERN = /[ァ-ヶー]+|[ぁ-ん一-龠]+/g;

/** Matches before the loanwords that end a compound name, where a line break reads naturally. */
const LOANWORD_START_PATTERN =
  /(?=プレミアム|プラス|オンデマンド|ミュージック|チャンネル|ネットワーク|ニュース|フィットネス|ファンタジー|ワールド|キッチン|キャンプ|ペイント|スリープ|インストール)/;

/** Japanese text may wrap after any character. The result wraps only between the words of `name`. */
export function preventWordBreaks(name: string): string {
  return name.replace(JAPANESE_RUN_PATTERN, (run) =>
    run
      .split(LOANWORD_START_PATTERN)
      .map((word) => word.split('').join(WORD_JOINER))
      .join(''),
  );
}
