export const common = {
  appName: 'Three Spoons',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  undo: 'Undo',
  retry: 'Retry',
  clearSearch: 'Clear search',
  today: 'Today',
  yesterday: 'Yesterday',
  dateAndTime: '{{date}} at {{time}}',
  onThisPhone: 'On this phone',
  number: '{{value, number}}',
  listConjunction: ' and ',
  linkedPhonesChange: 'Linked phones change too.',
  statusDisclaimer: 'Checked is a log count, not a safety claim.',
  consultNote:
    'Talk to a pediatrician or allergist about higher-allergen foods and past reactions.',
  babyCount_one: '{{count}} baby',
  babyCount_other: '{{count}} babies',
  foodCount_one: '{{count}} food',
  foodCount_other: '{{count}} foods',
  trialCount_one: '{{count}} trial',
  trialCount_other: '{{count}} trials',
  reactionCount_one: '{{count, number}} possible reaction',
  reactionCount_other: '{{count, number}} possible reactions',
  monthCount_one: '{{count}} month',
  monthCount_other: '{{count}} months',
} as const;

export const tabs = {
  Home: 'Home',
  FoodAtlas: 'Foods',
  Progress: 'Progress',
  Settings: 'Settings',
  action: 'Log a meal',
} as const;

export const forms = {
  saveChanges: 'Save changes',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  invalid: 'Not saved yet. Check the field marked in red.',
  textTooLong: 'Use {{maxLength}} characters or fewer.',
  notesAddedElsewhere: 'A linked phone has just added notes too.',
  futureDate: 'Choose today or an earlier day.',
} as const;

export const storage = {
  writeFailedTitle: 'Your latest changes aren’t saved yet',
  writeFailedMessage: 'Keep the app open and free up some space on this phone.',
  loadFailedTitle: 'We couldn’t open your log',
  loadFailedMessage:
    'Nothing has been changed or erased. Try again, or restore a backup if this keeps happening.',
  loadRetryFailed: 'The log still can’t be opened.',
} as const;
