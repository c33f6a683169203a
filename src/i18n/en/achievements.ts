export const achievements = {
  title: 'Achievements',
  owner: '{{name}}’s badges',
  unlockedCount: '{{unlockedCount}} of {{total}} unlocked',
  unlockedOn: 'Unlocked {{date}}',
  locked: 'Locked',
  progress: '{{current}} of {{target}}',
  celebration_one: '{{names}} earned a badge!',
  celebration_other: '{{names}} earned {{count}} badges!',
  name: {
    'first-trial': 'First Spoonful',
    'ten-foods': 'Ten Tastes',
    'first-checked': 'Three Spoons',
    'all-categories': 'Little Explorer',
    'seven-day-streak': 'One Whole Week',
  },
  goal: {
    'first-trial': 'Log the first trial',
    'ten-foods': 'Try 10 different foods',
    'first-checked': 'Get a first food to Checked',
    'all-categories': 'Try a food from every category',
    'seven-day-streak': 'Log trials on 7 days in a row',
  },
} as const;
