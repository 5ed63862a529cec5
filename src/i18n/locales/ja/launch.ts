export const launch = {
  title: 'まちのみんなと、\nいっしょに子育て',
  intro: '支援制度も、おでかけも、日記も。\n記録はこの端末だけに保存します。',
  skip: 'スキップ',
  yourWard: 'お住まいの区',
  recordsUnreadable: {
    title: '記録を開けませんでした',
    message:
      '記録は変更も削除もされていません。もう一度試すか、端末を再起動してください。',
  },
  preferencesUnreadable: {
    title: '設定を開けませんでした',
    message:
      '記録はそのまま残っています。何度試しても開けないときは、設定をリセットしてください。',
  },
  renderError: {
    title: '画面を表示できません',
    message:
      '保存した記録はそのまま残っています。何度も起きるときは、市の情報を取得し直してください。',
    restart: 'アプリを開き直す',
    clearCache: '情報を取得し直す',
  },
  resetPreferences: {
    action: '設定をリセット',
    title: '設定をリセットしますか？',
    message:
      'お住まいの区、言語、絞り込み、通知の設定が初期状態に戻ります。プロフィール、日記、写真は残ります。',
    confirm: 'リセット',
  },
};
