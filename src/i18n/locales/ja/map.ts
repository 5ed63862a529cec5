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
  search: '施設名・住所で検索',
  showList: 'リストを表示',
  showMap: '地図を表示',
  count_other: '{{count}}件',
  nearestFirst: '近い順',
  colocatedCount: 'ほか{{placeCount}}件',
  viewSalon: 'サロンの詳細',
  viewEvent: 'イベントの詳細',
  empty: {
    title: '施設の情報はまだありません',
    message:
      '市が公開すると、ここに表示されます。画面を下に引くと更新できます。',
  },
  markers: {
    place: '{{kind}}：{{title}}',
    site: '{{kind}}：{{title}}、ほか{{otherCount}}件',
    cluster: 'この付近の{{placeCount}}件を拡大',
    selection: '選択中：{{title}}',
    location: '現在地',
    start: '出発地',
  },
  locate: {
    label: '現在地を表示',
    deniedTitle: '位置情報がオフです',
    deniedMessage:
      '端末の設定で位置情報を許可すると、現在地や近くの施設がわかります。',
  },
  positionFailures: {
    disabled: '端末の位置情報がオフになっています。',
    timeout: '現在地を取得できませんでした。',
  },
  nursingRoom: {
    title: '近くの授乳室',
    pickRoom: 'リストから授乳室を選択',
    none: '授乳室の情報はまだ公開されていません。',
  },
  route: {
    start: 'ルート',
    modes: { walking: '徒歩', driving: '車' },
    minutes: '{{minutes}}分',
    hours: '{{hours}}時間{{minutes}}分',
    locating: '現在地を確認しています…',
    loading: '検索中…',
    pickStart: '地図をタップして出発地を指定',
    openDeviceMaps: '地図アプリで開く',
    privacy:
      '市のサーバーに出発地（約10m単位）と目的地を送ります。どちらも保存されません。',
    offline: 'ルート検索には通信が必要です。地図アプリもお試しください。',
    failures: {
      noRoute: 'この出発地からのルートは見つかりませんでした。',
      rateLimited: 'ルート検索が混み合っています。',
      unavailable: 'ただいまルート検索を利用できません。',
      unreachable: '市のサーバーにつながりません。',
    },
  },
};
