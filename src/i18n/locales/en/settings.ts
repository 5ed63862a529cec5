export const settings = {
  title: 'Settings',
  language: 'Language',
  followPhone: 'Same as phone',
  notifications: 'Notifications',
  backup: 'Backup',
  backupHint:
    'Your records are only on this phone. Export a backup before you change phones or remove the app.',
  deleteAll: {
    title: 'Delete all data',
    screenTitle: 'Delete all data',
    warning:
      'This erases everything that Enaga keeps on this phone and stops all reminders. The city has no copy.',
    exportFirst: 'Export a backup first',
    contents: 'What will be deleted',
    kept: 'Backup files that you saved elsewhere, your photo library and your calendar are not affected.',
    confirmation: {
      title: 'Delete all data?',
      message:
        'Every profile, diary entry, photo and record on this phone will be erased. This can’t be undone.',
      confirm: 'Delete everything',
    },
    success: 'All data has been deleted.',
    failure: 'Couldn’t delete everything. Open Settings and try again.',
  },
};
