export const backup = {
  lastExported: '前回：{{date}}',
  neverExported: 'まだ作成していません',
  missingPhotos_other:
    '写真{{count}}枚は端末に見つからなかったため、バックアップに含まれていません。',
  unreadableRecords_other:
    '読み込めない記録が{{count}}件あります。ファイルにはそのまま残りますが、復元はできません。',
  suggestion: {
    title: 'バックアップしませんか？',
    message: '記録を90日以上バックアップしていません。',
  },
  note: {
    title: '日記はこの端末だけに保存されます',
    message:
      'プライバシーを守るため、記録と写真はiCloudやGoogleのバックアップに含まれません。機種変更や故障に備えて、ときどきバックアップを作成しましょう。',
    confirm: 'バックアップを作成',
    cancel: 'あとで',
  },
  export: {
    title: 'バックアップを作成',
    intro: {
      title: '記録をひとつのファイルに',
      message:
        'お使いのクラウドやパソコンなど、この端末以外の場所に保存してください。',
    },
    unencrypted:
      'ファイルにパスワードはかかりません。ほかの人に見られない場所に保存してください。',
    contents: '含まれるもの',
    action: '作成して保存',
    running: 'ファイルを作成中…',
    cancelled:
      'まだ保存されていません。もう一度作成して、保存先を選んでください。',
    failed:
      '作成できませんでした。端末の空き容量を増やして、もう一度お試しください。',
    tooLarge:
      '作成できませんでした。上限は{{totalGigabytes}}GB、{{entryCount}}ファイル、文章{{textMegabytes}}MBです。',
    shared: {
      title: 'バックアップを作成しました',
      message:
        '保存先にファイルがあるかご確認ください。新しい端末では「バックアップから復元」を選びます。',
    },
    empty: {
      title: 'まだ記録がありません',
      message: '記録ができたら、ひとつのファイルにまとめて保存できます。',
    },
  },
  restore: {
    title: 'バックアップから復元',
    screenTitle: '記録の復元',
    chooseFile: 'ファイルを選ぶ',
    opening: 'ファイルを確認中…',
    action: '復元する',
    running: '復元中…',
    toAdd: '追加されるもの',
    added: '追加したもの',
    skipped: '追加しないもの',
    recoveredPhotos_other: '消えていた写真{{count}}枚',
    conflicts_other:
      '追加できない記録が{{count}}件あります。理由は下でご確認ください。',
    unchanged: '端末のデータはそのままです。',
    failed:
      '途中で止まりましたが、記録は失われていません。空き容量を増やして、もう一度お試しください。',
    idle: {
      title: '記録を引き継ぎましょう',
      message:
        '保存しておいたenaga-backupのファイルを選んでください。復元の前に、内容を確認できます。',
    },
    ready: {
      title: 'この内容で復元します',
      message:
        '{{date}}のバックアップです。この端末の記録が上書き・削除されることはありません。',
    },
    nothingToAdd: {
      title: '追加する記録はありません',
      message:
        '{{date}}のバックアップに、この端末へ追加できるものはありませんでした。',
    },
    restored: {
      title: '復元しました',
      message: '{{date}}のバックアップを、この端末に追加しました。',
    },
    damaged: {
      title: 'ファイルを読み込めません',
      message:
        'ファイルが壊れているか、zip形式ではありません。ダウンロードし直すか、別のバックアップを選んでください。',
    },
    foreign: {
      title: 'エナガのファイルではありません',
      message: '名前がenaga-backupで始まるzipファイルを選んでください。',
    },
    newerVersion: {
      title: 'アプリの更新が必要です',
      message:
        '新しいバージョンで作成されたバックアップです。アプリを更新してから、もう一度選んでください。',
    },
    tooLarge: {
      title: 'ファイルが大きすぎます',
      message:
        '上限は{{totalGigabytes}}GB、{{entryCount}}ファイル、文章{{textMegabytes}}MBです。エナガで作成したファイルを選んでください。',
    },
    unsafePath: {
      title: '安全に開けないファイルです',
      message:
        'バックアップにないはずの内容が含まれています。エナガで作成したファイルを選んでください。',
    },
    openFailed: {
      title: 'ファイルを開けませんでした',
      message:
        '端末の空き容量を増やして、もう一度お試しください。それでも開けないときは、別のバックアップを選んでください。',
    },
    recordCount_other: '記録{{count}}件',
    skipReasons: {
      identical: 'すでにこの端末にあります。',
      edited: 'この端末と内容が違うため、端末の内容を残します。',
      alreadyRecorded: '同じ接種・健診の記録があるため、端末の記録を残します。',
      secondPregnancy: '別の妊娠が登録されているため、端末の登録を残します。',
      noProfile: '追加しないプロフィールの記録です。',
      notBorn:
        'この端末ではまだ妊娠中になっています。誕生日を登録してから、もう一度復元してください。',
      beforeBirth:
        'この端末の誕生日より前の記録です。誕生日を確認してから、もう一度復元してください。',
      unreadableOnPhone:
        'この端末に読み込めない同じ記録があるため、そのまま残します。',
    },
  },
};
