export const about = {
  title: 'About Enaga',
  summary: 'Privacy, credits and licences',
  appName: 'Enaga',
  nameOrigin:
    'Named after the long-tailed tit, a bird whose neighbours help raise its chicks.',
  version: 'Version',
  area: 'Area covered',
  licenses: 'Licences',
  medicalNote:
    'Dates and growth bands are a guide, not medical advice. Confirm them with your doctor.',
  local: {
    title: 'What stays on this phone',
    records: {
      title: 'Your family’s records',
      text: 'Profiles, diaries, photos, vaccinations, saved items and searches. There is no account, advertising or analytics.',
    },
    notifications: {
      title: 'Your ward and children’s ages',
      text: 'This phone works out your reminders and picks your notices. The city doesn’t learn which ones you get.',
    },
    cloud: {
      title: 'No cloud backup',
      text: 'Records aren’t in iCloud or Google backups. Export a backup to keep a copy.',
    },
  },
  outgoing: {
    title: 'What leaves this phone',
    feed: {
      title: 'Requests for city information',
      text: 'Every phone downloads the same information. Like any website, the server sees your IP address; Enaga doesn’t record it.',
    },
    route: {
      title: 'A route’s start and end',
      text: 'When you ask for a route, the two points go to the city’s server, the start rounded to about 10 m. They aren’t logged or stored.',
    },
    map: {
      title: 'The map area that you view',
      text: 'The map provider, Apple or Google, sees that area. “Open in device maps” hands over the destination.',
    },
    sharing: {
      title: 'What you choose to share',
      text: 'A backup file, shared text or calendar entry goes to the app that you pick.',
    },
  },
  credits: {
    title: 'Data credits',
    growth: {
      title: 'Growth bands',
      text: 'Adapted from the Children and Families Agency’s 2023 infant growth survey (Public Data License 1.0). こども家庭庁『令和5年乳幼児身体発育調査』を加工して作成',
    },
    weightGain: {
      title: 'Weight gain in pregnancy',
      text: 'Japan Society of Obstetrics and Gynecology, 2021',
    },
    vaccines: {
      title: 'Vaccine schedule',
      text: 'Compiled from municipal and clinic pages, 2016–2026',
    },
    checkups: {
      title: 'Checkups',
      text: 'Compiled from Sapporo City pages, 2021',
    },
    wards: { title: 'Wards', text: 'Code for FUKUI, localgovjp (CC0)' },
    roads: {
      title: 'Roads for routes',
      text: '© OpenStreetMap contributors (ODbL)',
    },
  },
};
