import { screen } from '@testing-library/react-native';

import {
  buildChild,
  buildPregnancy,
  buildVaccinationRecord,
} from '../support/factories';
import { createPhone, launchApp, renderApp } from '../support/renderApp';
import { pressButton, pressRadio, pressTab } from '../support/userActions';
import { BABY, LOCAL_NOON, openVaccines } from '../support/vaccineScreens';

const SIBLING = buildChild({
  name: 'Sota',
  birthDate: '2026-01-05',
  createdAt: '2027-01-02T00:00:00.000Z',
});

describe('without a child', () => {
  test('the catalogue leads to a vaccine’s recommended ages', async () => {
    await openVaccines({ profile: [] });
    await pressButton(/^Rotavirus \(RV1\)/);
    expect(screen.getByText('Usual age: 2 months')).toBeOnTheScreen();
    expect(screen.getByText('By 14 weeks 6 days')).toBeOnTheScreen();
  });

  test('Voluntary lists only voluntary vaccines', async () => {
    await openVaccines({ profile: [buildPregnancy()] });
    await pressTab('Voluntary');
    expect(screen.getByText('Mumps')).toBeOnTheScreen();
    expect(screen.queryByText('BCG')).not.toBeOnTheScreen();
  });

  test('Retry loads the catalogue after a server error', async () => {
    const phone = await createPhone();
    phone.feedServer.faults.vaccines = 'serverError';
    await launchApp(phone);
    await pressTab('Vaccines');
    phone.feedServer.faults = {};
    await pressButton('Retry');
    expect(await screen.findByText('BCG')).toBeOnTheScreen();
  });
});

describe('a child’s schedule', () => {
  test('a due dose whose recommended date is ahead names that date', async () => {
    await openVaccines();
    expect(screen.getByRole('button', { name: /^BCG/ })).toHaveTextContent(
      /Due.*Recommended from 5 Mar/,
    );
  });

  test('a dose within an interval names its earliest date and the reason', async () => {
    await openVaccines({
      vaccinationRecord: [
        buildVaccinationRecord(BABY.id, { date: '2027-01-12' }),
      ],
    });
    expect(screen.getByRole('button', { name: /^5-in-1/ })).toHaveTextContent(
      /Dose 2 · Due from 2 Feb.*Wait 21 days after dose 1\./,
    );
  });

  test('an interval that ends past the age limit refers to the doctor', async () => {
    const child = buildChild({ birthDate: '2026-02-01' });
    await openVaccines({
      profile: [child],
      vaccinationRecord: [
        buildVaccinationRecord(child.id, {
          vaccineId: 'hepatitis_b',
          date: '2027-01-12',
        }),
      ],
    });
    expect(
      screen.getByRole('button', { name: /^Hepatitis B/ }),
    ).toHaveTextContent(/past the usual age limit, so ask your doctor/);
  });

  test('a dose before a recorded one asks for its date', async () => {
    await openVaccines({
      vaccinationRecord: [
        buildVaccinationRecord(BABY.id, {
          vaccineId: 'rotavirus_rv1',
          doseIndex: 2,
          date: '2027-01-12',
        }),
      ],
    });
    expect(
      screen.getByRole('button', { name: /^Rotavirus/ }),
    ).toHaveTextContent(/Not recorded.*Add the date of dose 1/);
  });

  test('a dose without catch-up names its last day', async () => {
    await openVaccines();
    expect(
      screen.getByRole('button', { name: /^Rotavirus \(RV1\)/ }),
    ).toHaveTextContent(/Until 15 Jan/);
  });

  test('an ended rotavirus period refers to the doctor', async () => {
    await openVaccines({ profile: [SIBLING] });
    expect(
      screen.getByRole('button', { name: /^Rotavirus \(RV1\)/ }),
    ).toHaveTextContent(/has ended\. Please ask your doctor/);
  });

  test('the chips switch to a sibling’s progress', async () => {
    await openVaccines({
      profile: [BABY, SIBLING],
      vaccinationRecord: [
        buildVaccinationRecord(SIBLING.id, { date: '2026-04-01' }),
      ],
    });
    await pressRadio('Sota');
    expect(screen.getByText('1 of 21 routine doses done')).toBeOnTheScreen();
  });
});

describe('Not needed', () => {
  test('takes the vaccine out of the progress', async () => {
    await openVaccines();
    await pressButton(/^5-in-1/);
    await pressButton('Mark as not needed');
    await pressButton('Back');
    expect(
      await screen.findByText('0 of 17 routine doses done'),
    ).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openVaccines({
      vaccineExemption: [
        { id: 'exemption', childId: BABY.id, vaccineId: 'bcg' },
      ],
    });
    await pressButton(/^BCG/);
    await pressButton('Put back on the schedule');
    expect(
      screen.getByRole('button', { name: 'Record date: BCG' }),
    ).toBeOnTheScreen();
  });

  test('shows a failed write', async () => {
    const phone = await openVaccines();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await pressButton(/^BCG/);
    await pressButton('Mark as not needed');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('Coming up on Home', () => {
  function renderFamily() {
    return renderApp({
      now: LOCAL_NOON,
      records: { profile: [BABY, SIBLING] },
    });
  }

  test('a dose opens its vaccine for the right child', async () => {
    await renderFamily();
    await pressButton(/^Chickenpox, dose 1/);
    expect(screen.getByText('Doses for Sota')).toBeOnTheScreen();
  });

  test('a checkup opens Checkups', async () => {
    await renderApp({ now: LOCAL_NOON, records: { profile: [BABY] } });
    await pressButton(/^4-month checkup/);
    expect(screen.getByRole('tab', { name: 'Checkups' })).toBeSelected();
  });

  test('older doses are one line that leads to Vaccines', async () => {
    await renderFamily();
    await pressButton(/^15 earlier doses to record/);
    expect(screen.getByRole('tab', { name: 'Routine' })).toBeSelected();
  });
});
