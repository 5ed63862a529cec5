export const vaccines = {
  sections: {
    routine: 'Routine',
    voluntary: 'Voluntary',
    checkups: 'Checkups',
  },
  dose: 'Dose {{index}}',
  doseTitle: '{{name}}, dose\u00a0{{index}}',
  doseCount_one: '{{count}} dose',
  doseCount_other: '{{count}} doses',
  liveVaccine: 'Live vaccine',
  recordDate: 'Record date',
  edit: 'Edit',
  doctorNote:
    'These dates are a guide. Please confirm each one with your doctor.',
  addChild: {
    title: 'Add your child',
    message: 'See when each dose and checkup is due, and keep a record.',
  },
  empty: {
    title: 'No vaccines listed',
    message: 'They will appear here once the city publishes them.',
  },
  progress: {
    done_one: '{{doneCount}} of {{count}} routine dose done',
    done_other: '{{doneCount}} of {{count}} routine doses done',
    dueNow_one: '{{count}} is due now',
    dueNow_other: '{{count}} are due now',
    nothingDue: 'Nothing is due now',
  },
  statuses: {
    done: 'Done',
    unrecorded: 'Not recorded',
    periodEnded: 'Period ended',
    upcoming: 'Upcoming',
    overdue: 'Overdue',
    beforeEarliestDate: 'Due',
    beforeTargetDate: 'Due',
    outOfSeason: 'Due',
    due: 'Due',
    notNeeded: 'Not needed',
  },
  timing: {
    given: 'Given {{date}}',
    completed: 'Completed {{date}}',
    dueFrom: 'Due from {{date}}',
    recommendedFrom: 'Recommended from {{date}}',
    wasDueBy: 'Was due by {{date}}',
    until: 'Until {{date}}',
  },
  advice: {
    minimumAge:
      'Enaga counts the minimum age in days. Your clinic’s date can be up to 3 days earlier.',
    doseInterval_one: 'Wait {{count}} day after dose {{index}}.',
    doseInterval_other: 'Wait {{count}} days after dose {{index}}.',
    liveVaccineInterval:
      'Wait {{dayCount}} days after {{name}}, another live vaccine, unless both are given on the same day.',
    periodEnded:
      'The period for this vaccine has ended. Please ask your doctor.',
    overdue: 'Ask your doctor about catching up.',
    pastDeadline:
      '{{reason}} That is past the usual age limit, so ask your doctor.',
    unrecorded:
      'Add the date of dose\u00a0{{index}}, or ask your doctor if it was missed.',
    season: 'Usually given in {{months}}. At other times, ask your doctor.',
    alternatives: 'Either this or {{names}}, not both.',
    unusedAlternative:
      '{{name}} has started an alternative to this vaccine, so it isn’t needed.',
  },
  ages: {
    birth: 'At birth',
    preschoolYear: 'Year before school',
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
    weeksAndDays_one: '{{weeks}} {{count}} day',
    weeksAndDays_other: '{{weeks}} {{count}} days',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    yearsAndMonths_one: '{{years}} {{count}} month',
    yearsAndMonths_other: '{{years}} {{count}} months',
    recommended: 'Usual age: {{age}}',
    limit: { weeks: 'By {{age}}', months: 'Before {{age}}' },
  },
  detail: {
    doses: 'Doses',
    childDoses: 'Doses for {{name}}',
    markNotNeeded: 'Mark as not needed',
    markNeeded: 'Put back on the schedule',
    notNeededHint:
      'If your doctor says {{name}} doesn’t need this vaccine, this stops its reminders.',
    notNeeded:
      'Marked as not needed for {{name}}. You won’t get reminders for it.',
  },
  editor: {
    title: 'Record vaccination',
    editTitle: 'Edit record',
    name: 'Vaccine name',
    nameMissing: 'Enter the vaccine’s name.',
    namePlaceholder: 'e.g. hepatitis A',
    date: 'Date',
    note: 'Note',
    notePlaceholder: 'Clinic, lot number, any reaction',
    saved: 'Record saved',
    tooEarly: {
      title: 'Earlier than recommended; save anyway?',
      dose: '{{title}} is due from {{date}}. {{reason}}',
      confirm: 'Save anyway',
    },
    remove: {
      action: 'Delete record',
      title: 'Delete this record?',
      message: '{{title}} on {{date}} will be removed from the history.',
    },
  },
  handbook: {
    title: 'Copy from the handbook',
    message: 'Past doses show as due or overdue until you add their dates.',
  },
  visit: {
    title: 'Record a visit',
    hint: 'Tap the number of each dose given that day.',
    save_one: 'Save {{count}} dose',
    save_other: 'Save {{count}} doses',
    saveAndAddNext: 'Save and add next visit',
    saved_one: '{{count}} dose recorded',
    saved_other: '{{count}} doses recorded',
    noDose: 'Choose at least one dose.',
    editorTitle: 'Visit for {{name}}',
    doses: 'Doses given',
  },
  other: {
    title: 'Other vaccinations',
    add: 'Add another vaccination',
    hint: 'A later flu season, an older product or a dose given abroad',
  },
  history: {
    title: 'History',
    childTitle: 'History for {{name}}',
    empty: {
      title: 'No records yet',
      message:
        'Copy each visit from your Maternal and Child Health Handbook in a few taps.',
    },
  },
  checkups: {
    statuses: {
      done: 'Done',
      upcoming: 'Upcoming',
      now: 'Now',
      unrecorded: 'Not recorded',
    },
    from: 'From {{date}}',
    attended: 'Attended {{date}}',
    editorTitle: 'Record checkup',
    about: 'About this checkup',
    empty: {
      title: 'No checkups listed',
      message: 'They will appear here once the city publishes them.',
    },
    measurements: {
      title: 'Checkup recorded',
      message:
        'Was {{name}} measured? Add the figures to the diary to see them on the growth graph.',
      cancel: 'Not now',
    },
  },
  comingUp: {
    title: 'Coming up',
    from: 'from {{date}}',
    inDays_one: 'In {{count}} day',
    inDays_other: 'In {{count}} days',
    inMonths: 'In {{monthCount}} months',
    olderDoses_one: '{{count}} earlier dose to record',
    olderDoses_other: '{{count}} earlier doses to record',
  },
};
