export const saved = {
  add: '{{title}}をお気に入りに追加',
  remove: '{{title}}をお気に入りから外す',
};
