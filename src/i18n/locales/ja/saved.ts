export const saved = {
  add: '{{title}}をお気に入りに追加',
  remove: '{{title}}をお気に入りから外す',
  notDownloaded: '情報を未取得',
  empty: {
    title: 'お気に入りはまだありません',
    message: 'ハートを付けた制度やイベントなどが、ここに並びます。',
    action: 'イベントを見る',
  },
};
