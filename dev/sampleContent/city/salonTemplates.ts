import type { FacilityKind } from './facilityKinds';
import type { Neighborhood } from './neighborhoods';
import type { SalonSchedule } from './salonSessions';
import { joinWords, type LocalizedText } from './sampleFields';

export interface SalonTemplate {
  buildName: (area: LocalizedText, nickname: LocalizedText) => LocalizedText;
  /** The facility whose site the salon shares; absent means its own site. */
  hostKind?: FacilityKind;
  /** Neighborhoods take these in rotation. */
  schedules: SalonSchedule[];
}

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const EARLY_MORNING = { startTime: '09:30', endTime: '11:30' };
const MORNING = { startTime: '10:00', endTime: '11:30' };
const MIDDAY = { startTime: '10:00', endTime: '15:00' };
const AFTERNOON = { startTime: '13:00', endTime: '15:00' };
const LATE_AFTERNOON = { startTime: '14:30', endTime: '16:30' };
const EVENING = { startTime: '16:00', endTime: '19:30' };

const DAILY_LOUNGE: SalonTemplate = {
  buildName: area =>
    joinWords(area, { ja: 'おやこラウンジ', en: 'Family Lounge' }),
  hostKind: 'familyCenter',
  schedules: [{ weekdays: EVERY_DAY, startTime: '09:00', endTime: '17:00' }],
};

const EVENING_SALON: SalonTemplate = {
  buildName: area =>
    joinWords(area, { ja: 'ゆうやけサロン', en: 'Sunset Salon' }),
  hostKind: 'mall',
  schedules: [{ weekdays: EVERY_DAY, ...EVENING }],
};

const PLAYROOM: SalonTemplate = {
  buildName: area => joinWords(area, { ja: 'プレイルーム', en: 'Playroom' }),
  hostKind: 'childrenHall',
  schedules: [
    { weekdays: [1, 3, 5], ...EARLY_MORNING },
    { weekdays: [2, 4, 6], ...EARLY_MORNING },
    { weekdays: [3, 7], ...MIDDAY },
    { weekdays: [1, 4], ...MORNING },
    { weekdays: [2, 5], ...AFTERNOON },
  ],
};

const VOLUNTEER_SALON: SalonTemplate = {
  buildName: (_area, nickname) =>
    joinWords({ ja: 'サロン', en: 'Salon' }, nickname),
  schedules: [
    { weekdays: [2, 6], ...AFTERNOON },
    { weekdays: [4], ...MORNING },
    { weekdays: [7], ...MORNING },
    { weekdays: [3], ...LATE_AFTERNOON },
    { weekdays: [1], ...MIDDAY },
    { weekdays: [5], ...EVENING },
    { weekdays: [6, 7], ...AFTERNOON },
  ],
};

const PARENT_CIRCLE: SalonTemplate = {
  buildName: area => joinWords(area, { ja: 'おやこの会', en: 'Parent Circle' }),
  hostKind: 'communityCenter',
  schedules: [
    { weekdays: [3], weeksOfMonth: [1, 3], ...MORNING },
    { weekdays: [5], weeksOfMonth: [2, 4], ...AFTERNOON },
    { weekdays: [2], weeksOfMonth: [2, 4], ...MORNING },
    { weekdays: [6], weeksOfMonth: [1, 3], ...EARLY_MORNING },
  ],
};

const HIROBA: SalonTemplate = {
  buildName: area => joinWords(area, { ja: 'みんなのひろば', en: 'Hiroba' }),
  schedules: [
    { weekdays: [4], ...MIDDAY },
    { weekdays: [7], ...LATE_AFTERNOON },
    { weekdays: [1], ...AFTERNOON },
    { weekdays: [6], ...MORNING },
    { weekdays: [5], ...EARLY_MORNING },
    { weekdays: [2], ...LATE_AFTERNOON },
  ],
};

const MONTHLY_CLUB: SalonTemplate = {
  buildName: (area, nickname) =>
    joinWords(area, nickname, { ja: 'クラブ', en: 'Club' }),
  schedules: [
    { weekdays: [1], weeksOfMonth: [2], ...MORNING },
    { weekdays: [4], weeksOfMonth: [3], ...AFTERNOON },
    { weekdays: [7], weeksOfMonth: [4], ...MORNING },
    { weekdays: [3], weeksOfMonth: [1], ...EARLY_MORNING },
  ],
};

/** Each ward has one of each, in its first neighborhoods. */
const DAILY_TEMPLATES = [DAILY_LOUNGE, EVENING_SALON];

export function getSalonTemplates({
  indexInWard,
}: Neighborhood): SalonTemplate[] {
  return [
    VOLUNTEER_SALON,
    PLAYROOM,
    HIROBA,
    PARENT_CIRCLE,
    DAILY_TEMPLATES[indexInWard] ?? MONTHLY_CLUB,
  ];
}
