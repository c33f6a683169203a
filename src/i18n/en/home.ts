export const firstRun = {
  tagline: 'Every first food, one spoonful at a time.',
  disclaimerTitle: 'A log, not medical advice',
  disclaimerMessage:
    '“Checked” means three trials logged with no reaction. It does not mean a food is safe. Ask a pediatrician or allergist about any concern.',
} as const;

export const home = {
  title: '{{name}}’s first foods',
  streak: '{{count}}-day streak',
  triedOfTotal: 'of {{total}} tried',
  quickAdd: 'Quick\nAdd',
  readyToTry: 'Ready\nto Try',
  reactions: 'Possible\nReactions',
  progress: 'Progress',
  recentMeals: 'Recent meals',
  earlierMeals: 'Show earlier meals',
  again: 'Again',
  againLabel: 'Log {{name}} again',
  mealHasReaction: 'Has a food with a possible reaction',
  noMealsTitle: 'No meals yet',
  noMealsMessage: 'Type a dish and we’ll find the foods in it.',
  noMealsAction: 'Log the first meal',
} as const;
