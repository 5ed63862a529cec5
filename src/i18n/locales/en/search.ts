export const search = {
  title: 'Search',
  label: 'Search the city',
  all: 'All',
  groupWithCount: '{{group}} ({{count}})',
  groups: {
    systems: 'Support',
    events: 'Events',
    salons: 'Salons',
    facilities: 'Places',
    vaccines: 'Vaccines',
  },
  start: {
    title: 'What are you looking for?',
    message:
      'Find support, events, salons, places and vaccines at once, even offline.',
  },
  suggestions: {
    allowance: 'Allowance',
    nursery: 'Nursery',
    books: 'Picture books',
    weaning: 'Solid food',
    advice: 'Advice',
  },
  noMatchMessage: 'Try another word, or a shorter one.',
};
