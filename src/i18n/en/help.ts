export const help = {
  title: 'Help & Disclaimer',
  medicalTitle: 'A log, not medical advice',
  medicalMessage:
    'Three Spoons records what you enter. It gives no diagnosis, treatment advice or allergy risk assessment.',
  consultMessage:
    'See a pediatrician or allergist about higher-allergen foods, past reactions or any other health concern.',
  statusTitle: 'What each status means',
  status: {
    untried: 'No trial is logged for this food.',
    inProgress: 'One or two trials, none with a possible reaction. Each trial fills one arc.',
    checked:
      'Three or more trials, none with a possible reaction. It does not mean the food is safe or free of allergy.',
    reaction:
      'A trial is flagged. This overrides Checked, and stays until you edit or delete that trial.',
  },
  sections: [
    {
      title: 'About the food atlas',
      topics: [
        {
          title: 'Allergen levels',
          text: 'A level shows which food labeling list a food is on. High is one of the nine major US allergen groups. Medium must be labeled in the UK, the EU or Japan. Low is on none of these lists. It is not your baby’s risk: any food can cause a reaction.',
        },
        {
          title: 'Ages',
          text: 'An age reflects general public guidance, mostly from the CDC and the NHS, for a suitable form such as ground or cut up. It does not say that your baby is ready, or that a food can’t be a choking hazard. Age never blocks logging.',
        },
        {
          title: 'Where it comes from',
          text: 'The atlas was compiled by an AI model from public sources. No clinician has reviewed it.',
        },
        {
          title: 'Dish names',
          text: 'Quick Add ticks only the foods that a dish’s name mentions. It can’t know the recipe, so check the list and add the rest.',
        },
      ],
    },
    {
      title: 'How sync behaves',
      topics: [
        {
          title: 'Offline first',
          text: 'Everything works without a connection. With sync on, changes are sent a moment after you make them, and other phones get them when they open the app or refresh.',
        },
        {
          title: 'Two edits to one record',
          text: 'The later change wins, going by the phones’ clocks, and a deletion counts as a change. Editing another part of a trial never erases a possible reaction. If two offline phones write notes for the same reaction, the later notes are kept.',
        },
        {
          title: 'Deleting a baby',
          text: 'This also discards trials that another phone logs for that baby before it hears of the deletion. If that phone edits the profile instead, the baby returns without trials.',
        },
        {
          title: 'Linking and restoring',
          text: 'Linking a phone, or turning sync on after restoring a backup, merges both logs. A record removed on only one side comes back. Restoring with sync on replaces the log on every linked phone, possible reactions included, so let each phone sync first.',
        },
        {
          title: 'If the cloud copy is missing records',
          text: 'Turn sync off and on again. This phone then sends everything it has.',
        },
      ],
    },
    {
      title: 'What leaves this phone',
      topics: [
        {
          title: 'With sync off',
          text: 'The app sends no part of your log anywhere. There are no ads, analytics or accounts. Your phone’s own iCloud or Google backup may include the log.',
        },
        {
          title: 'With sync on',
          text: 'Babies’ names, birth dates and avatars, trials with their notes, achievements and the theme go to the sync server, with your sync code. They are encrypted on the way, but not end to end. “Delete cloud copy” erases them.',
        },
        {
          title: 'Backups and reports',
          text: 'These files go only where you send them. Neither holds your sync code.',
        },
        {
          title: 'Crash reports',
          text: 'If the app crashes or hits an error, it may send Sentry the place in the code, the app version, technical details of the phone and the error, and a random number that is not your sync code. The app never attaches names, notes or records.',
        },
      ],
    },
  ],
} as const;

export const crash = {
  title: 'Something went wrong',
  message: 'Everything you saved is still in your log.',
  action: 'Back to Home',
} as const;
