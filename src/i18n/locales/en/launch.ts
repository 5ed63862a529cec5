export const launch = {
  title: 'Raise your child with the whole city',
  intro:
    'Support, places to go and a growth diary. Your family’s records stay on this phone.',
  skip: 'Skip',
  yourWard: 'Your ward',
  recordsUnreadable: {
    title: 'Couldn’t open your records',
    message:
      'Nothing has been changed or deleted. Try again, or restart your phone.',
  },
  preferencesUnreadable: {
    title: 'Couldn’t open your settings',
    message:
      'Your records are safe. Try again; if this keeps happening, reset the settings.',
  },
  renderError: {
    title: 'Couldn’t show this screen',
    message:
      'Your saved records are safe. If this keeps happening, download the city’s information again.',
    restart: 'Restart Enaga',
    clearCache: 'Download again',
  },
  resetPreferences: {
    action: 'Reset settings',
    title: 'Reset settings?',
    message:
      'Your ward, language, filters and notification choices return to their defaults. Profiles, diaries and photos stay.',
    confirm: 'Reset',
  },
};
