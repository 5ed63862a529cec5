export const profiles = {
  title: 'Profiles',
  add: { child: 'Add child', pregnancy: 'Add pregnancy' },
  edit: 'Edit profile',
  born: 'Born {{date}}',
  due: 'Due {{date}}',
  privacyNote: 'Profiles stay on this phone. The city never sees them.',
  empty: {
    title: 'Who’s in your family?',
    message:
      'Add a child or a pregnancy to get reminders and support that fit.',
  },
  name: 'Name or nickname',
  defaultPregnancyName: 'Baby',
  birthDate: 'Birth date',
  dueDate: 'Due date',
  sex: 'Sex',
  sexes: { female: 'Girl', male: 'Boy' },
  sexHint: 'Chooses the reference bands on the growth graph.',
  prePregWeight: 'Weight before pregnancy',
  motherHeight: 'Your height',
  motherHeightHint: 'With both, Enaga shows the guideline for weight gain.',
  picture: 'Picture',
  removePhoto: 'Remove photo',
  avatars: {
    rabbit: 'Rabbit',
    bear: 'Bear',
    cat: 'Cat',
    panda: 'Panda',
    fox: 'Fox',
    koala: 'Koala',
    penguin: 'Penguin',
    dog: 'Dog',
    lion: 'Lion',
    hamster: 'Hamster',
  },
  errors: {
    nameMissing: 'Enter a name or nickname.',
    birthDateInFuture: 'The birth date can’t be in the future.',
    birthDateTooOld: 'The birth date can’t be more than 7 years ago.',
    birthDateAfterRecord:
      'There is a record dated {{date}}, so the birth date can’t be later than that.',
  },
  remove: {
    child: {
      action: 'Delete profile',
      title: 'Delete {{name}}’s profile?',
      confirm: 'Delete',
    },
    pregnancy: {
      action: 'Remove this pregnancy',
      title: 'Remove this pregnancy from Enaga?',
      confirm: 'Remove',
    },
    consequence:
      'Related reminders and notices will stop. This can’t be undone.',
    alsoRemoved: 'These will be removed too: {{records}}.',
  },
  birth: {
    action: 'The baby is here',
    actionHint: 'Turn this into your child’s profile',
    title: 'Welcome, little one',
    message:
      'Congratulations! Your pregnancy weight records stay in the diary.',
    hasTwin: 'Add a twin',
    twinName: 'Twin’s name or nickname',
    twinSex: 'Twin’s sex',
  },
};
