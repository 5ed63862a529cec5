export const city = {
  sections: {
    systems: 'Support',
    events: 'Events',
    salons: 'Salons',
    saved: 'Saved',
  },
  myChildren: 'My children',
  notPublished: 'The city hasn’t published any yet. Pull down to check again.',
  monthCalendar: { previous: 'Previous month', next: 'Next month' },
  deviceCalendar: {
    added: 'In your calendar',
    success: 'Added to your calendar.',
    failure:
      'Couldn’t add it. Check that this phone has a calendar you can edit.',
  },
};
