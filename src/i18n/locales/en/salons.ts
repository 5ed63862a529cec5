export const salons = {
  search: 'Search salons',
  count_one: '{{count}} salon',
  count_other: '{{count}} salons',
  openToday: 'Open today',
  date: 'Date',
  anyDate: 'Any date',
  sortOrders: { distance: 'Nearest first', session: 'Soonest first' },
  states: {
    open: 'Open now',
    scheduled: 'Scheduled',
    cancelled: 'Cancelled',
    finished: 'Finished',
  },
  noSessions: 'No sessions announced',
  empty: {
    title: 'No salons listed yet',
    message: 'The city hasn’t published any yet. Pull down to check again.',
  },
  kind: 'Parent and child salon',
  cancellation: '{{session}} is cancelled.',
  notes: 'Notes',
  schedule: 'Next {{dayCount}} days',
  emptySchedule:
    'No sessions have been announced yet. Please check again later.',
  addSession: 'Add {{session}} to device calendar',
  addNextSession: 'Add next session to calendar',
  home: {
    title: 'Salons open today',
    empty: 'No more sessions today',
    seeLater: 'See the next sessions',
  },
};
