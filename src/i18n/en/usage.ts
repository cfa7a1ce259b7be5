export const usage = {
  question: 'How often did you use {{name}} in the past month?',
  nextCharge: '{{price}} will be charged on {{date}}',
  progress: '{{questionNumber}} of {{questionCount}}',
  previous: 'Previous',
  skip: 'Skip',
  saved: 'Answer saved',
  canSave: 'You could save up to {{amount}} a month',
  seeSuggestions: 'Review',
} as const;
