export const search = {
  title: 'さがす',
  label: 'キーワードでさがす',
  all: 'すべて',
  groupWithCount: '{{group}}（{{count}}）',
  groups: {
    systems: '支援制度',
    events: 'イベント',
    salons: 'サロン',
    facilities: '施設',
    vaccines: '予防接種',
  },
  start: {
    title: 'なにをお探しですか？',
    message: '制度やイベント、サロンなどをまとめて検索できます。',
  },
  suggestions: {
    allowance: '手当',
    nursery: '保育園',
    books: '絵本',
    weaning: '離乳食',
    advice: '相談',
  },
  noMatchMessage: '別のことばや、短いことばでお試しください。',
};
