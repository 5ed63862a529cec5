export const backup = {
  lastExported: 'Last exported {{date}}',
  neverExported: 'Not exported yet',
  missingPhotos_one:
    '{{count}} photo was missing from the phone, so it isn’t in the backup.',
  missingPhotos_other:
    '{{count}} photos were missing from the phone, so they aren’t in the backup.',
  unreadableRecords_one:
    '{{count}} record couldn’t be read. The file keeps it as it was, but it can’t be restored.',
  unreadableRecords_other:
    '{{count}} records couldn’t be read. The file keeps them as they were, but they can’t be restored.',
  suggestion: {
    title: 'Time for a backup',
    message: 'Your records have gone 90 days without one.',
  },
  note: {
    title: 'Your diary is only on this phone',
    message:
      'To keep them private, records and photos aren’t in iCloud or Google backups. Export a backup from Settings now and then, and before you change phones.',
    confirm: 'Export a backup',
    cancel: 'Later',
  },
  export: {
    title: 'Export a backup',
    intro: {
      title: 'Everything in one file',
      message:
        'Save it somewhere other than this phone, such as your own cloud drive or computer.',
    },
    unencrypted:
      'The file has no password. Anyone who has it can see your records and photos.',
    contents: 'What’s included',
    action: 'Export',
    running: 'Preparing the file…',
    cancelled: 'No backup was saved. Export again and choose where to keep it.',
    failed: 'Couldn’t export. Free up some space on your phone and try again.',
    tooLarge:
      'Couldn’t export. A backup holds up to {{totalGigabytes}} GB, {{entryCount}} files and {{textMegabytes}} MB of text.',
    shared: {
      title: 'Backup exported',
      message:
        'Check that the file arrived where you sent it. On a new phone, choose “Restore from a backup”.',
    },
    empty: {
      title: 'Nothing to back up yet',
      message: 'Once you have records, you can save them all in one file.',
    },
  },
  restore: {
    title: 'Restore from a backup',
    screenTitle: 'Restore',
    chooseFile: 'Choose a file',
    opening: 'Checking the file…',
    action: 'Restore',
    running: 'Restoring…',
    toAdd: 'Will be added',
    added: 'Added',
    skipped: 'Not added',
    recoveredPhotos_one: '{{count}} photo missing from this phone',
    recoveredPhotos_other: '{{count}} photos missing from this phone',
    conflicts_one:
      '{{count}} record in this backup is left out. The reason is below.',
    conflicts_other:
      '{{count}} records in this backup are left out. The reasons are below.',
    unchanged: 'Nothing on this phone was changed.',
    failed:
      'Couldn’t finish, but nothing was lost. Free up some space and restore again.',
    idle: {
      title: 'Bring your records back',
      message:
        'Choose the enaga-backup file that you exported. You’ll see what it adds before anything changes.',
    },
    ready: {
      title: 'Ready to restore',
      message:
        'This backup is from {{date}}. Nothing on this phone will be replaced or deleted.',
    },
    nothingToAdd: {
      title: 'Nothing to add',
      message:
        'The backup from {{date}} has nothing that can be added to this phone.',
    },
    restored: {
      title: 'Backup restored',
      message: 'The backup from {{date}} has been added to this phone.',
    },
    damaged: {
      title: 'This file can’t be read',
      message:
        'It is incomplete, damaged or not a zip file. Download it again, or choose another backup.',
    },
    foreign: {
      title: 'This isn’t an Enaga backup',
      message: 'Look for a zip file whose name starts with enaga-backup.',
    },
    newerVersion: {
      title: 'Update Enaga first',
      message:
        'This backup was made by a newer version. Update the app, then choose the file again.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'A backup holds up to {{totalGigabytes}} GB, {{entryCount}} files and {{textMegabytes}} MB of text. Choose a file that Enaga exported.',
    },
    unsafePath: {
      title: 'This file isn’t safe to open',
      message:
        'It holds items that don’t belong in a backup. Choose a file that Enaga exported.',
    },
    openFailed: {
      title: 'Couldn’t open the file',
      message:
        'Free up some space on your phone and try again. If that doesn’t help, choose another backup.',
    },
    recordCount_one: '{{count}} record',
    recordCount_other: '{{count}} records',
    skipReasons: {
      identical: 'Already on this phone.',
      edited: 'Different on this phone. The phone’s version stays.',
      alreadyRecorded:
        'This phone has its own record of the same vaccine or checkup, which stays.',
      secondPregnancy: 'This phone already has another pregnancy, which stays.',
      noProfile: 'For a profile that isn’t being added.',
      notBorn:
        'For a baby who is still a pregnancy on this phone. Enter the birth date, then restore again.',
      beforeBirth:
        'Dated before the birth date on this phone. Check that date, then restore again.',
      unreadableOnPhone:
        'This phone has a copy that can’t be read, which is left as it is.',
    },
  },
};
