export const saved = {
  add: 'Save {{title}}',
  remove: 'Remove {{title}} from Saved',
};
