import { toLocalDate } from '../../src/domain/calendarDate';
import type { RecordCollections } from '../../src/types/records';
import { buildChild } from './factories';
import { renderApp } from './renderApp';
import { pressTab } from './userActions';

/** 12 January in every time zone, so that tests can expect literal dates. */
export const LOCAL_NOON = toLocalDate('2027-01-12').getTime();

/** 101 days old at `LOCAL_NOON`. */
export const BABY = buildChild({ birthDate: '2026-10-03' });

/** Opens the Vaccines tab for a family that has `BABY`, unless `records` has other profiles. */
export async function openVaccines(records?: Partial<RecordCollections>) {
  const phone = await renderApp({
    now: LOCAL_NOON,
    records: { profile: [BABY], ...records },
  });
  await pressTab('Vaccines');
  return phone;
}
