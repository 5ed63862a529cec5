export const notifications = {
  title: 'お知らせ',
  titleWithUnread: 'お知らせ、未読{{unreadCount}}件',
  reminders: 'リマインダー',
  cityNotices: '市からのお知らせ',
  cityNotice: '市からのお知らせ',
  sections: { inbox: '受信箱', upcoming: '通知予定', settings: '通知設定' },
  reminder: {
    label: '予定',
    titles: {
      vaccinesSoon: '{{name}}の予防接種は来週から',
      vaccinesNow: '{{name}}の予防接種の時期です',
      checkup: '{{name}}の健診の時期です',
      checkupAndVaccines: '{{name}}の健診と予防接種のご案内',
    },
    fromDate: '{{date}}から：{{subjects}}',
    savedEvent: '{{start}}〜',
  },
  cancellation: {
    label: 'サロン',
    title: '【開催中止】{{name}}',
    more_other: 'ほか{{count}}件の中止を見る',
  },
  inbox: {
    unread: '未読',
    unreadCount: '未読{{unreadCount}}件',
    allRead: '未読はありません',
    markAllRead: 'すべて既読にする',
    dismiss: '「{{title}}」を非表示にする',
    dismissed: '非表示にしました。',
    undo: '元に戻す',
    empty: {
      title: 'お知らせはまだありません',
      message: '市からのお知らせや、予定のリマインダーがここに届きます。',
    },
  },
  upcoming: {
    count_other: '全{{count}}件・{{time}}にお知らせします',
    empty: {
      title: '通知の予定はありません',
      message: '予防接種や健診、お気に入りのイベントの予定が並びます。',
    },
    off: {
      title: 'リマインダーはオフです',
      message:
        'オンにすると、予防接種や健診、お気に入りのイベントの時期をお知らせします。',
      action: 'オンにする',
    },
  },
  settings: {
    forFamily: '家族の予定',
    fromCity: 'まちの情報',
    remindersHint: '予防接種は1週間前と当日、健診は当日、イベントは前日',
    reminderTime: '通知する時刻',
    cityNoticesHint: '市全体の情報と、お子さんの年齢に合った情報',
    wardNotices: '区からのお知らせ',
    noWard: 'お住まいの区を選ぶと届きます',
    privacy:
      'お住まいの区やお子さんの年齢が市に伝わることはありません。通知は遅れることがあるため、緊急時はほかの方法で情報をご確認ください。',
  },
  permission: {
    title: '大切な時期をお知らせ',
    message:
      '通知を許可すると、予防接種や健診の時期、ご家庭に合った市からのお知らせが届きます。',
    allow: '通知を許可する',
    postpone: 'あとで',
    turnOn: 'オンにする',
  },
  notices: {
    title: '市からのお知らせ',
    empty: '現在、ご家庭向けのお知らせはありません',
    unavailable: '通信できるようになると表示されます',
    published: '掲載日',
  },
};
