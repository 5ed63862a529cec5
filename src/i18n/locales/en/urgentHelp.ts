export const urgentHelp = {
  title: 'Urgent help',
  intro: 'If a life may be in danger, call an ambulance first.',
  empty: {
    title: 'No helplines listed',
    message:
      'The city hasn’t published any yet. Contact your doctor if you’re worried.',
  },
};
