import { addDays, countDaysBetween } from '../../../src/domain/calendarDate';
import { buildCheckupSchedule } from '../../../src/domain/checkups';
import { localizeItem } from '../../../src/domain/localization';
import { getNextSeasonDate } from '../../../src/domain/vaccines/season';
import type { CalendarDate, Language } from '../../../src/types/common';
import type {
  CheckupRecord,
  Child,
  RecordCollections,
  VaccinationRecord,
} from '../../../src/types/records';
import { REFERENCE_CONTENT } from '../referenceContent';

interface Visit {
  ageDays: number;
  doseIndexByVaccineId: Record<string, number>;
  note?: Record<Language, string>;
}

const VISITS: Visit[] = [
  {
    ageDays: 63,
    doseIndexByVaccineId: {
      rotavirus_rv1: 1,
      hepatitis_b: 1,
      pneumococcal: 1,
      dpt_ipv_hib: 1,
    },
    note: { en: 'Drank it all without a fuss.', ja: '嫌がらずに全部飲めた。' },
  },
  {
    ageDays: 91,
    doseIndexByVaccineId: {
      rotavirus_rv1: 2,
      hepatitis_b: 2,
      pneumococcal: 2,
      dpt_ipv_hib: 2,
    },
  },
  { ageDays: 140, doseIndexByVaccineId: { pneumococcal: 3, dpt_ipv_hib: 3 } },
  { ageDays: 161, doseIndexByVaccineId: { bcg: 1 } },
  { ageDays: 224, doseIndexByVaccineId: { hepatitis_b: 3 } },
  {
    ageDays: 371,
    doseIndexByVaccineId: {
      pneumococcal: 4,
      dpt_ipv_hib: 4,
      mr: 1,
      varicella: 1,
      mumps: 1,
    },
    note: { en: 'A slight fever that night.', ja: '夜に少し熱が出た。' },
  },
  { ageDays: 560, doseIndexByVaccineId: { varicella: 2 } },
  { ageDays: 1106, doseIndexByVaccineId: { japanese_encephalitis: 1 } },
  { ageDays: 1134, doseIndexByVaccineId: { japanese_encephalitis: 2 } },
  {
    ageDays: 1491,
    doseIndexByVaccineId: { japanese_encephalitis: 3 },
    note: { en: 'No tears this time!', ja: '泣かずにできた！' },
  },
];

/** Cities invite families to a checkup some weeks after the child reaches its age. */
const CHECKUP_DELAY_DAYS = 16;

function buildInfluenzaVisits({ birthDate }: Child): Visit[] {
  return REFERENCE_CONTENT.vaccines
    .filter(vaccine => vaccine.id === 'influenza_injected')
    .flatMap(vaccine => {
      const seasonStart = getNextSeasonDate(vaccine, addDays(birthDate, 200));
      return vaccine.doses.map(({ index }) => ({
        ageDays: countDaysBetween(birthDate, seasonStart) + (index - 1) * 21,
        doseIndexByVaccineId: { [vaccine.id]: index },
      }));
    });
}

function buildVisitRecords(
  child: Child,
  visit: Visit,
  language: Language,
): VaccinationRecord[] {
  return REFERENCE_CONTENT.vaccines
    .filter(vaccine => vaccine.id in visit.doseIndexByVaccineId)
    .map((vaccine, index) => ({
      id: `${child.id}-${vaccine.id}-${visit.ageDays}`,
      childId: child.id,
      vaccineId: vaccine.id,
      doseIndex: visit.doseIndexByVaccineId[vaccine.id],
      vaccineName: localizeItem(vaccine, language).name,
      date: addDays(child.birthDate, visit.ageDays),
      note: index === 0 ? visit.note?.[language] : undefined,
    }));
}

function buildVaccinationRecords(
  child: Child,
  language: Language,
): VaccinationRecord[] {
  const otherVaccination = {
    id: `${child.id}-hepatitis-a`,
    childId: child.id,
    vaccineName: { en: 'Hepatitis A', ja: 'A型肝炎' }[language],
    date: addDays(child.birthDate, 1330),
    note: { en: 'Before our trip abroad.', ja: '海外旅行の前に。' }[language],
  };
  return [...VISITS, ...buildInfluenzaVisits(child)]
    .flatMap(visit => buildVisitRecords(child, visit, language))
    .concat(otherVaccination);
}

function buildCheckupRecords(
  child: Child,
  language: Language,
): CheckupRecord[] {
  return buildCheckupSchedule(child, REFERENCE_CONTENT.checkups, []).map(
    ({ checkup, targetDate }) => ({
      id: `${child.id}-${checkup.id}`,
      childId: child.id,
      checkupId: checkup.id,
      checkupName: localizeItem(checkup, language).name,
      date: addDays(targetDate, CHECKUP_DELAY_DAYS),
    }),
  );
}

/** Returns the vaccinations and checkups that `children` have had before `today`. */
export function buildSampleVaccinations(
  children: readonly Child[],
  today: CalendarDate,
  language: Language,
): Pick<RecordCollections, 'vaccinationRecord' | 'checkupRecord'> {
  return {
    vaccinationRecord: children
      .flatMap(child => buildVaccinationRecords(child, language))
      .filter(record => record.date < today),
    checkupRecord: children
      .flatMap(child => buildCheckupRecords(child, language))
      .filter(record => record.date < today),
  };
}
