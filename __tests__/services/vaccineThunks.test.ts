import {
  saveCheckup,
  saveVaccinations,
  toggleVaccineExemption,
} from '../../src/store/thunks/vaccineThunks';
import { buildVaccinationRecord } from '../support/factories';
import { createThunkPhone } from '../support/thunkPhone';

describe('saveVaccinations', () => {
  const record = buildVaccinationRecord('child', { date: '2026-12-01' });
  const draft = { ...record, id: undefined, date: '2026-12-02' };

  test('replaces the record of the same dose', async () => {
    const phone = await createThunkPhone({
      records: { vaccinationRecord: [record] },
    });
    await phone.dispatch(saveVaccinations([draft]));
    expect(phone.getState().records.vaccinationRecord).toEqual([
      { ...record, date: '2026-12-02' },
    ]);
  });

  test('keeps a sibling’s record of the same dose', async () => {
    const phone = await createThunkPhone({
      records: { vaccinationRecord: [record] },
    });
    await phone.dispatch(saveVaccinations([{ ...draft, childId: 'sibling' }]));
    expect(phone.getState().records.vaccinationRecord).toContainEqual(record);
  });

  test('stores all doses of a visit in one write', async () => {
    const phone = await createThunkPhone();
    const writeSpy = jest.spyOn(phone.databases.records, 'setMany');
    await phone.dispatch(
      saveVaccinations([draft, { ...draft, vaccineId: 'bcg' }]),
    );
    expect(writeSpy).toHaveBeenCalledTimes(1);
  });
});

test('saveCheckup replaces the record of the same checkup', async () => {
  const phone = await createThunkPhone();
  const draft = {
    childId: 'child',
    checkupId: 'checkup_4m',
    checkupName: '4-month checkup',
  };
  await phone.dispatch(saveCheckup({ ...draft, date: '2026-12-01' }));
  await phone.dispatch(saveCheckup({ ...draft, date: '2026-12-02' }));
  expect(phone.getState().records.checkupRecord).toMatchObject([
    { date: '2026-12-02' },
  ]);
});

test('two concurrent calls of toggleVaccineExemption store one exemption', async () => {
  const phone = await createThunkPhone();
  await Promise.all([
    phone.dispatch(toggleVaccineExemption('child', 'bcg')),
    phone.dispatch(toggleVaccineExemption('child', 'bcg')),
  ]);
  expect(phone.getState().records.vaccineExemption).toHaveLength(1);
});
