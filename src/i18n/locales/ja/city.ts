export const city = {
  sections: {
    systems: '支援制度',
    events: 'イベント',
    salons: 'サロン',
    saved: 'お気に入り',
  },
  myChildren: 'うちの子向け',
  notPublished: '公開されるとここに並びます。下に引くと更新できます。',
  monthCalendar: { previous: '前の月', next: '次の月' },
  deviceCalendar: {
    added: 'カレンダーに追加済み',
    success: 'カレンダーに追加しました。',
    failure:
      '追加できませんでした。端末に編集できるカレンダーがあるかご確認ください。',
  },
};
