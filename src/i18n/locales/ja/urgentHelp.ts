export const urgentHelp = {
  title: '緊急時の相談',
  intro: '命にかかわるおそれがあるときは、迷わず救急車を呼んでください。',
  empty: {
    title: '相談窓口は準備中です',
    message: 'ご心配なときはかかりつけ医にご相談ください。',
  },
};
