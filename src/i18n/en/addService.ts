export const addService = {
  search: 'Search services',
  clearSearch: 'Clear search',
  allCategories: 'All',
  sections: { popular: 'Popular', all: 'All services', results: 'Results' },
  notListed: 'Not listed',
  noResultsTitle: 'No match',
  noResultsMessage: '“{{query}}” isn’t in our list yet.',
  addManually: 'Add it manually',
} as const;
