export const profiles = {
  title: 'プロフィール',
  add: { child: 'お子さんを登録', pregnancy: '妊娠を登録' },
  edit: 'プロフィールの編集',
  born: '{{date}}生まれ',
  due: '出産予定日 {{date}}',
  privacyNote:
    'プロフィールはこの端末だけに保存され、市に送られることはありません。',
  empty: {
    title: '家族を登録しましょう',
    message:
      'お子さんや妊娠を登録すると、時期に合ったお知らせや支援がわかります。',
  },
  name: '名前・ニックネーム',
  defaultPregnancyName: '赤ちゃん',
  birthDate: '誕生日',
  dueDate: '出産予定日',
  sex: '性別',
  sexes: { female: '女の子', male: '男の子' },
  sexHint: '成長グラフの発育曲線に使います。',
  prePregWeight: '妊娠前の体重',
  motherHeight: 'ご自身の身長',
  motherHeightHint: '体重と身長を入力すると、体重増加の目安を表示します。',
  homeWard: 'お住まいの区（{{ward}}）',
  picture: 'アイコン',
  removePhoto: '写真を外す',
  avatars: {
    rabbit: 'うさぎ',
    bear: 'くま',
    cat: 'ねこ',
    panda: 'パンダ',
    fox: 'きつね',
    koala: 'コアラ',
    penguin: 'ペンギン',
    dog: 'いぬ',
    lion: 'ライオン',
    hamster: 'ハムスター',
  },
  errors: {
    nameMissing: '名前かニックネームを入力してください。',
    birthDateInFuture: '誕生日は今日以前の日付にしてください。',
    birthDateTooOld: '誕生日は7年以内の日付にしてください。',
    birthDateAfterRecord:
      '{{date}}の記録があるため、それより後の日付にはできません。',
  },
  remove: {
    child: {
      action: 'プロフィールを削除',
      title: '{{name}}のプロフィールを削除しますか？',
      confirm: '削除',
    },
    pregnancy: {
      action: '妊娠の登録を解除',
      title: '妊娠の登録を解除しますか？',
      confirm: '解除する',
    },
    consequence:
      '関連するお知らせは届かなくなります。この操作は元に戻せません。',
    alsoRemoved: '{{records}}もこの端末から消去されます。',
  },
  birth: {
    action: '赤ちゃんが生まれたら',
    actionHint: '妊娠の登録をお子さんのプロフィールに切り替えます',
    title: 'ようこそ、赤ちゃん',
    message:
      'ご出産おめでとうございます。妊娠中の体重の記録は、日記からいつでも見られます。',
    hasTwin: 'ふたごのもう1人も登録する',
    twinName: 'もう1人の名前・ニックネーム',
    twinSex: 'もう1人の性別',
  },
};
