export const map = {
  layers: {
    nursing: '授乳室',
    diaper: 'おむつ替え',
    salon: 'サロン',
    event: 'イベント会場',
    nursery: '保育園',
    kindergarten: '幼稚園',
  },
  publicFacility: '公共施設',
  showOnMap: '地図で見る',
  directions: '行き方',
  needsConnection: '地図の表示には通信が必要です',
};
