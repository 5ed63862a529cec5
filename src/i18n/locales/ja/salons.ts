export const salons = {
  search: 'サロンを検索',
  count_other: '{{count}}件',
  openToday: '今日行ける',
  date: '日付',
  anyDate: '日付を指定しない',
  sortOrders: { distance: '近い順', session: '開催が早い順' },
  states: {
    open: '開催中',
    scheduled: '予定',
    cancelled: '中止',
    finished: '終了',
  },
  noSessions: '開催日は未定です',
  empty: {
    title: 'サロンはまだありません',
    message:
      '市が公開すると、ここに表示されます。画面を下に引くと更新できます。',
  },
  kind: '子育てサロン',
  cancellation: '{{session}}は中止になりました。',
  notes: 'ご案内',
  schedule: '{{dayCount}}日間の開催予定',
  emptySchedule: '開催日はまだ決まっていません。日をおいてご確認ください。',
  addSession: '{{session}}をカレンダーに追加',
  addNextSession: '次回をカレンダーに追加',
  home: {
    title: '今日行けるサロン',
    empty: '今日はもうありません',
    seeLater: '次の開催日を見る',
  },
};
