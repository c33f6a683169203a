export const food = {
  category: {
    vegetables: 'Vegetables',
    fruits: 'Fruits',
    grains: 'Grains and starches',
    legumes: 'Legumes',
    nutsSeeds: 'Nuts and seeds',
    seafood: 'Fish and seafood',
    meat: 'Meat',
    eggsDairy: 'Eggs and dairy',
    oils: 'Oils',
  },
  allergenLevel: { low: 'Low', medium: 'Medium', high: 'High' },
  allergenBadge: { low: 'Low allergen', medium: 'Medium allergen', high: 'High allergen' },
  status: {
    checked: 'Checked',
    inProgress: 'In progress',
    untried: 'Untried',
    reaction: 'Possible reaction',
  },
  statusCount: {
    checked: 'Checked',
    inProgress: 'In progress',
    untried: 'Untried',
    reaction: 'Possible reactions',
  },
  servingForm: { ground: 'ground', cut: 'cut up', drink: 'as a drink' },
  ageWithForm: { ground: '{{age}}, ground', cut: '{{age}}, cut up', drink: '{{age}} as a drink' },
  minAge: { short: '{{months}} mo+', long: 'From {{months}} months' },
  notInAtlas: 'Not in the food atlas',
} as const;

export const atlas = {
  title: 'Food Atlas',
  search: 'Search foods',
  allCategories: 'All',
  emptyTitle: 'No foods found',
  emptyMessage: 'Try another spelling, or a simpler name such as “bean”.',
  emptyCategoryMessage: 'Try another spelling, or look in another category.',
  emptyAction: 'Show all foods',
} as const;

export const foodDetail = {
  banner: {
    untried: 'No trials logged yet.',
    inProgress: '{{count}} of {{target}} trials logged with no reaction.',
    checked: '{{count, number}} trials logged with no reaction.',
    reaction_one: 'Recorded on {{date}}. It stays until you edit or delete that trial.',
    reaction_other:
      'Recorded {{count}} times, last on {{date}}. It stays until you edit or delete those trials.',
  },
  trials: 'Trials',
  emptyTitle: 'Waiting for the first spoonful',
  emptyMessage: 'Each trial you add appears here.',
} as const;

export const progress = {
  title: 'Progress',
  filters: 'Filters',
  removeFilter: 'Remove filter: {{label}}',
  triedCount: '{{triedCount}} of {{foodCount}} tried',
  status: 'Status',
  allergenLevel: 'Allergen level',
  age: 'Age',
  anyAge: 'Any age',
  babyAge: '{{name}}’s age',
  maxAge: 'For {{age}}',
  preference: 'Latest preference',
  category: 'Category',
  reset: 'Reset',
  apply_one: 'Show {{count}} food',
  apply_other: 'Show {{count}} foods',
  emptyTitle: 'No foods match these filters',
  emptyMessage: 'Remove a filter to see more.',
  emptyAction: 'Clear filters',
  tooYoungTitle: 'The atlas starts at {{months}} months',
  tooYoungMessage: 'You can still log any food, at any age.',
} as const;
