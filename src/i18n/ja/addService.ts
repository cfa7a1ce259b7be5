import type { addService as en } from '../en/addService';
import type { Translation } from '../Translation';

export const addService: Translation<typeof en> = {
  search: 'サービス検索',
  clearSearch: '検索をクリア',
  allCategories: 'すべて',
  sections: { popular: '人気', all: 'すべてのサービス', results: '検索結果' },
  notListed: '一覧にないサービス',
  noResultsTitle: '見つかりませんでした',
  noResultsMessage: '「{{query}}」は一覧にありません。\n手入力で追加できます。',
  addManually: '手入力で追加',
};
