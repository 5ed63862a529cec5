export const city = {
  sections: {
    systems: 'Support',
    events: 'Events',
    salons: 'Salons',
    saved: 'Saved',
  },
  myChildren: 'My children',
};
