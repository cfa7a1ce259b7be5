import type { usage as en } from '../en/usage';
import type { Translation } from '../Translation';

export const usage: Translation<typeof en> = {
  question: 'この1か月、{{name}}を\nどのくらい使いましたか？',
  nextCharge: '{{date}}に{{price}}の請求があります',
  progress: '{{questionNumber}} / {{questionCount}}',
  previous: '前へ',
  skip: 'スキップ',
  saved: '回答を保存しました',
  canSave: '月に最大{{amount}}節約できます',
  seeSuggestions: '見直す',
};
