export const reactions = {
  title: 'Possible Reactions',
  foods: 'Foods',
  history: 'History',
  recordCount_one: '{{count, number}} record',
  recordCount_other: '{{count, number}} records',
  noNotes: 'No notes about this possible reaction.',
  mealWithOtherFoods: '{{dishName}}, with {{foods}}',
  otherFoods: 'With {{foods}}',
  emptyTitle: 'No possible reactions recorded',
  emptyMessage:
    'If you notice something after one of {{name}}’s meals, tap that meal on Home to add it.',
  shareReport: 'Share report for the doctor',
  shareFailed: 'The report couldn’t be made. Free up some space and try again.',
} as const;

export const report = {
  title: 'First foods report',
  born: 'Born {{date}}',
  created: 'Made on {{date}}, from a caregiver’s log',
  reactions: 'Possible reactions ({{reactionCount}})',
  otherNotes: 'Other notes',
  dish: 'Dish',
  otherFoods: 'Other foods in the meal',
  foods: 'Foods tried ({{foodCount}})',
  noFoods: 'No foods recorded',
  food: 'Food',
  unlisted: 'Not listed',
  firstDate: 'First trial',
  lastDate: 'Last trial',
  disclaimer:
    'This report repeats what a caregiver logged. It gives no diagnosis, treatment advice or allergy risk assessment, and a trial count is not a safety claim. An allergen level shows only whether a food is on an allergen labeling list.',
} as const;
