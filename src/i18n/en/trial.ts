export const trial = {
  title: 'Your {{name}} trial ends on {{date}}',
  cancelBy: 'Then {{price}}. Cancel by {{date}} to pay nothing.',
  cancelNow: 'Then {{price}}. You may be charged today, so cancel now if you don’t want it.',
  totalIfContinued: 'Monthly total if you continue',
  studentPlanTitle: 'Cheaper for students',
  studentPlanMessage: '{{plan}}, {{price}}',
  continuePaid: 'Continue paid',
  cancelTrial: 'Cancel the trial',
  continued: '{{name}} is now in your total',
} as const;
