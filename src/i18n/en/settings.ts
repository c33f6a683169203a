export const settings = {
  title: 'Settings',
  babies: 'Babies',
  personalize: 'Make it yours',
  data: 'Your data',
  about: 'About',
  backupSubtitle: 'Export or restore your log',
  helpSubtitle: 'Statuses, medical limits and privacy',
  version: 'Three Spoons {{version}}',
} as const;

export const theme = {
  title: 'Theme',
  appearanceLabel: 'Appearance',
  appearance: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  name: {
    sweetPea: 'Sweet Pea',
    mango: 'Mango',
    blueberry: 'Blueberry',
    strawberry: 'Strawberry',
    plum: 'Plum',
  },
} as const;
