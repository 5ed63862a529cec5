export const home = {
  greetings: {
    morning: 'おはようございます',
    afternoon: 'こんにちは',
    evening: 'こんばんは',
  },
  hello: '{{name}}',
  daysToGo_other: 'あと{{count}}日',
  dueToday: '今日が予定日です',
  birthday: 'お誕生日おめでとう',
  welcome: { title: 'エナガへようこそ', message: 'お子さんや妊娠を登録' },
  birthSuggestion: {
    title: '赤ちゃんは生まれましたか？',
    message:
      '落ち着いたら誕生日を登録しましょう。体重の記録はそのまま残ります。',
  },
  unreadableRecords_other:
    '{{count}}件の記録を読み込めませんでした。データはこの端末に残っています。',
};
