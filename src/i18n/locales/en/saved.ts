export const saved = {
  add: 'Save {{title}}',
  remove: 'Remove {{title}} from Saved',
  notDownloaded: 'Not downloaded yet',
  empty: {
    title: 'Nothing saved yet',
    message:
      'Tap the heart on support, an event, a salon or a place to keep it here.',
    action: 'Browse events',
  },
};
