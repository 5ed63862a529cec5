import type { RecordCollections } from '../../src/types/records';

/** Every kind of record and every optional field. The version 1 fixtures hold these records. */
export const FULL_FAMILY: RecordCollections = {
  profile: [
    {
      id: 'hana',
      kind: 'child',
      name: 'Hana',
      avatar: 'rabbit',
      sex: 'female',
      ward: 'kita',
      photoUri: 'portrait.jpg',
      birthDate: '2026-08-31',
      dueDate: '2026-09-03',
      prePregWeightKg: 52,
      motherHeightCm: 158.5,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
    {
      id: 'mame',
      kind: 'pregnancy',
      name: 'まめちゃん',
      avatar: 'bear',
      dueDate: '2027-08-20',
      createdAt: '2027-01-02T00:00:00.000Z',
    },
  ],
  diaryEntry: [
    {
      id: 'first-smile',
      childId: 'hana',
      date: '2026-10-20',
      type: 'milestone',
      text: 'はじめて笑った 😊\n"Line" two',
      heightCm: 56.2,
      weightKg: 4.8,
      photoUris: ['smile-1.jpg', 'smile-2.jpg'],
      updatedAt: '2027-01-03T00:00:00.000Z',
    },
  ],
  pregWeight: [
    { id: 'week-8', profileId: 'mame', date: '2027-01-08', weightKg: 53.1 },
  ],
  vaccinationRecord: [
    {
      id: 'first-dose',
      childId: 'hana',
      vaccineId: 'dpt_ipv_hib',
      doseIndex: 1,
      vaccineName: '5-in-1',
      date: '2026-11-04',
      note: 'Left thigh',
    },
    {
      id: 'by-name',
      childId: 'hana',
      vaccineName: 'RSV antibody',
      date: '2026-09-15',
    },
  ],
  vaccineExemption: [{ id: 'hana/mumps', childId: 'hana', vaccineId: 'mumps' }],
  checkupRecord: [
    {
      id: 'first-checkup',
      childId: 'hana',
      checkupId: 'checkup_4m',
      checkupName: '4-month checkup',
      date: '2027-01-06',
    },
  ],
  savedItem: [
    {
      id: 'salons/donguri',
      dataset: 'salons',
      itemId: 'donguri',
      title: 'Salon Donguri',
      savedAt: '2027-01-04T00:00:00.000Z',
    },
  ],
};
