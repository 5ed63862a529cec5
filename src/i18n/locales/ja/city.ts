export const city = {
  sections: {
    systems: '支援制度',
    events: 'イベント',
    salons: 'サロン',
    saved: 'お気に入り',
  },
  myChildren: 'うちの子向け',
};
