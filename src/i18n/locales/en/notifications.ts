export const notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  reminders: 'Reminders',
  cityNotices: 'City notices',
  cityNotice: 'City notice',
  sections: { inbox: 'Inbox', upcoming: 'Upcoming', settings: 'Settings' },
  reminder: {
    label: 'Reminder',
    titles: {
      vaccinesSoon: '{{name}}: vaccination in a week',
      vaccinesNow: '{{name}}: time for a vaccination',
      checkup: '{{name}}: time for a checkup',
      checkupAndVaccines: '{{name}}: checkup and vaccination',
    },
    fromDate: 'From {{date}}: {{subjects}}',
    savedEvent: 'Saved event: starts {{start}}',
  },
  cancellation: {
    label: 'Saved salon',
    title: 'Session cancelled at {{name}}',
    more_one: '{{count}} more cancelled session',
    more_other: '{{count}} more cancelled sessions',
  },
  inbox: {
    unread: 'New',
    unreadCount: '{{unreadCount}} unread',
    allRead: 'You’re all caught up',
    markAllRead: 'Mark all as read',
    dismiss: 'Dismiss {{title}}',
    dismissed: 'Removed from your inbox.',
    undo: 'Undo',
    empty: {
      title: 'Nothing here yet',
      message:
        'Reminders and the city’s notices for your family will appear here.',
    },
  },
  upcoming: {
    count_one: '{{count}} reminder, at {{time}}',
    count_other: '{{count}} reminders, each at {{time}}',
    empty: {
      title: 'No reminders scheduled',
      message:
        'Your children’s vaccinations and checkups appear here, along with events you save.',
    },
    off: {
      title: 'Reminders are off',
      message:
        'Turn them on to hear about vaccinations, checkups and saved events in good time.',
      action: 'Turn on reminders',
    },
  },
  settings: {
    forFamily: 'For your family',
    fromCity: 'From the city',
    remindersHint:
      'Vaccinations a week before and on the day, checkups on the day, saved events the day before',
    reminderTime: 'Time of day',
    cityNoticesHint: 'Citywide news, and news for your children’s ages',
    wardNotices: 'Ward notices',
    noWard: 'Choose your ward to get its notices',
    privacy:
      'Notices are matched on this phone, so the city never learns your ward or your children’s ages. They can arrive late, so don’t rely on them in an emergency.',
  },
  permission: {
    title: 'Get a nudge at the right time',
    message:
      'Allow notifications to hear when a vaccination or checkup is due, and when the city has news for your family.',
    allow: 'Allow notifications',
    postpone: 'Not now',
    turnOn: 'Turn on',
  },
  notices: {
    title: 'From the city',
    empty: 'No notices for your family right now',
    unavailable: 'Notices will appear once they can be downloaded',
    published: 'Published',
  },
};
