export const settings = {
  title: '設定',
  language: '表示言語',
  followPhone: '端末と同じ',
  notifications: '通知設定',
  backup: 'バックアップ',
  backupHint:
    '記録があるのはこの端末だけです。機種変更やアプリの削除の前に、バックアップしましょう。',
  deleteAll: {
    title: 'すべてのデータを削除',
    screenTitle: 'データの削除',
    warning:
      'この端末にあるエナガのデータをすべて消去し、リマインダーも止めます。市に記録の控えはありません。',
    exportFirst: '先にバックアップする',
    contents: '削除されるもの',
    kept: 'ほかの場所に保存したバックアップ、端末の写真ライブラリ、カレンダーの予定は消えません。',
    confirmation: {
      title: 'すべて削除しますか？',
      message:
        'この端末のプロフィール、日記、写真、記録がすべて消去されます。この操作は元に戻せません。',
      confirm: 'すべて削除する',
    },
    success: 'すべてのデータを削除しました。',
    failure:
      '削除できなかったデータがあります。設定からもう一度お試しください。',
  },
};
