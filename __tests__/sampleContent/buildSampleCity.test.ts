import { buildSampleCity } from '../../dev/sampleContent/city/buildSampleCity';
import wards from '../../server/content/wards.json';
import {
  zEvent,
  zEventType,
  zFacility,
  zNotice,
  zSalon,
  zSupportSystem,
} from '../../src/api/generated/zod.gen';

const TODAY = '2027-01-12';
const DATASET_CASES = [
  { dataset: 'systems', schema: zSupportSystem, minimumCount: 40 },
  { dataset: 'events', schema: zEvent, minimumCount: 150 },
  { dataset: 'salons', schema: zSalon, minimumCount: 300 },
  { dataset: 'facilities', schema: zFacility, minimumCount: 600 },
  { dataset: 'notices', schema: zNotice, minimumCount: 12 },
] as const;

const city = buildSampleCity(TODAY);
const largeCity = buildSampleCity(TODAY, 10);

function listPlaces({ events, salons, facilities }: typeof city) {
  return [...events, ...salons, ...facilities].map(({ id, lat, lon }) => ({
    id,
    lat,
    lon,
  }));
}

describe.each(DATASET_CASES)(
  'sample $dataset',
  ({ dataset, schema, minimumCount }) => {
    const items = city[dataset];

    test('match the feed schema', () => {
      expect(items.map(item => schema.parse(item))).toEqual(items);
    });

    test(`number at least ${minimumCount}`, () => {
      expect(items.length).toBeGreaterThanOrEqual(minimumCount);
    });

    test('have ten times as many unique ids at scale 10', () => {
      const ids = new Set(largeCity[dataset].map(item => item.id));

      expect(ids.size).toBe(items.length * 10);
    });
  },
);

describe('buildSampleCity', () => {
  test('returns equal content for the same date', () => {
    expect(buildSampleCity(TODAY)).toEqual(city);
  });

  test('keeps ids and coordinates on another date', () => {
    expect(listPlaces(buildSampleCity('2028-02-29'))).toEqual(listPlaces(city));
  });

  test('gives salons and facilities unique names in both languages', () => {
    const names = [...city.salons, ...city.facilities].flatMap(place => [
      place.name,
      place.translations?.en?.name,
    ]);

    expect(new Set(names).size).toBe(names.length);
  });

  test('references only wards of the reference content', () => {
    const wardIds = [
      ...[...city.systems, ...city.notices].flatMap(item => item.wards),
      ...[...city.events, ...city.salons, ...city.facilities].map(
        place => place.ward,
      ),
    ];

    expect(new Set(wardIds)).toEqual(new Set(wards.items.map(ward => ward.id)));
  });

  test.each(wards.items)(
    'schedules a salon in $id on each of 90 days',
    ward => {
      const openDates = city.salons
        .filter(salon => salon.ward === ward.id)
        .flatMap(salon => salon.sessions)
        .filter(session => session.status === 'scheduled')
        .map(session => session.date);

      expect(new Set(openDates).size).toBe(90);
    },
  );

  test('cancels a session today', () => {
    const sessions = city.salons.flatMap(salon => salon.sessions);

    expect(sessions).toContainEqual(
      expect.objectContaining({ date: TODAY, status: 'cancelled' }),
    );
  });

  test('includes every event type', () => {
    const types = new Set(city.events.map(event => event.type));

    expect(types).toEqual(new Set(zEventType.options));
  });

  test('publishes every notice by the start of today in city time', () => {
    const timestamps = city.notices.map(notice =>
      Date.parse(notice.publishedAt),
    );

    expect(Math.max(...timestamps)).toBe(Date.parse(`${TODAY}T00:00+09:00`));
  });

  test.each([0, 1.5])('rejects scale %d', scale => {
    expect(() => buildSampleCity(TODAY, scale)).toThrow(
      `invalid scale ${scale}`,
    );
  });
});
