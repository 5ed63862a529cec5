export const systems = {
  search: '支援制度を検索',
  count_other: '{{count}}件',
  purpose: '目的',
  age: '年齢',
  purposes: {
    money: 'お金',
    health: '健康',
    childcare: '預ける',
    consultation: '相談',
    pregnancy: '妊娠・出産',
  },
  sortBy: '並べ替え',
  sortOrders: {
    bestMatch: 'おすすめ順',
    purpose: '目的順',
    age: '年齢順',
    ward: '区の順',
  },
  empty: {
    title: '支援制度はまだありません',
    message:
      '市が公開すると、ここに表示されます。画面を下に引くと更新できます。',
  },
  about: '内容',
  eligibility: '対象となる方',
  howToApply: '申請・利用方法',
  contact: 'お問い合わせ',
  call: '{{phone}} に電話',
  openPage: '公式ページを開く',
  updated: '{{date}}更新',
};
