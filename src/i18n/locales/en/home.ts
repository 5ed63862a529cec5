export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  hello: 'Hello, {{name}}',
  daysToGo_one: '{{count}} day to go',
  daysToGo_other: '{{count}} days to go',
  dueToday: 'Due today',
  birthday: 'Happy birthday!',
  welcome: { title: 'Welcome to Enaga', message: 'Add a child or a pregnancy' },
  birthSuggestion: {
    title: 'Has your baby arrived?',
    message:
      'When you’re ready, enter the birth date. Your weight records are kept.',
  },
  unreadableRecords_one:
    '{{count}} record couldn’t be read. It is still stored on this phone.',
  unreadableRecords_other:
    '{{count}} records couldn’t be read. They are still stored on this phone.',
};
