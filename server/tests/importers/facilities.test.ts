import { describe, expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import { publishCsv, publishRow } from '../support/publishing.js';

useDatabase();

const ROW = {
  名称: 'すずらん園',
  種別: '認可保育所',
  住所: '札幌市北区北1条',
  緯度: '43.09',
  経度: '141.34',
};

test.each([
  ['認可私立保育所', 'nursery'],
  ['小規模保育事業', 'nursery'],
  ['認定こども園（幼保連携型）', 'nursery'],
  ['認定こども園（幼稚園型）', 'kindergarten'],
  ['私立幼稚園', 'kindergarten'],
  ['学童保育所', undefined],
])('種別 %s has the category %s', async (kind, expected) => {
  expect(
    (await publishRow('facilities', { ...ROW, 種別: kind }))?.category,
  ).toBe(expected);
});

test('a category column overrides 種別', async () => {
  expect(
    (
      await publishRow('facilities', {
        ...ROW,
        種別: 'その他',
        category: 'nursery',
      })
    )?.category,
  ).toBe('nursery');
});

test('a row that is left out is listed by name and is not validated', async () => {
  const { notes } = await publishCsv('facilities', [
    '名称,種別,緯度,経度',
    '北児童館,児童館,,',
  ]);
  expect(notes).toContain('  row 2 ("北児童館")');
});

test.each([
  ['有', ['nursing']],
  ['○', ['nursing']],
  ['コーナー有', ['nursing']],
  ['無', []],
  ['‐', []],
])('授乳室 %s gives %j', async (text, expected) => {
  expect(
    (await publishRow('facilities', { ...ROW, 授乳室: text }))?.amenities,
  ).toEqual(expected);
});

test('an unreadable amenity is an error, not a row left out', async () => {
  await expect(
    publishRow('facilities', { ...ROW, 種別: '', 授乳室: '要相談' }),
  ).rejects.toThrow('column "授乳室", value "要相談"');
});

test('reads the national 赤ちゃんの駅 list', async () => {
  const cells = {
    ID: '001',
    名称: '図書館',
    '名称（英字）': 'Library',
    緯度: '43.09',
    経度: '141.34',
    授乳スペースの有無: '無',
    おむつ替えの場所の有無: '有',
  };
  const row = Object.fromEntries(
    Object.entries(cells).map(([header, text]) => [
      `赤ちゃんの駅_${header}`,
      text,
    ]),
  );
  expect(await publishRow('facilities', row, { ward: 'kita' })).toMatchObject({
    id: '001',
    category: 'public',
    amenities: ['diaper'],
    translations: { en: { name: 'Library' } },
  });
});

test('composes hours from the national columns', async () => {
  const facility = await publishRow('facilities', {
    ...ROW,
    利用可能曜日: '火～日',
    開始時間: '7:30:00',
    終了時間: '18時(土日17時)',
  });
  expect(facility?.hours).toBe('火～日 07:30～18時(土日17時)');
});

test.each<[string, Record<string, string>, boolean]>([
  ["a city's own list", {}, false],
  ['a list that allows it', { 電話番号公開: '有' }, true],
  [
    'an open-data list that hides it',
    { 全国地方公共団体コード: '011002', 電話番号の公開: '非公開' },
    false,
  ],
  ['an open-data list', { '都道府県コ―ド又は市区町村コ―ド': '011002' }, true],
])('phoneVisible in %s', async (_title, cells, expected) => {
  const facility = await publishRow('facilities', {
    ...ROW,
    電話番号: '011-000-0001',
    ...cells,
  });
  expect(facility?.phoneVisible).toBe(expected);
});

test.each([
  ['missing', '', ''],
  ['swapped', '141.34', '43.09'],
])('refuses %s coordinates', async (_title, lat, lon) => {
  await expect(
    publishRow('facilities', { ...ROW, 緯度: lat, 経度: lon }),
  ).rejects.toThrow(`column "緯度", value "${lat}": expected a latitude`);
});

describe('ward', () => {
  test.each<[string, Record<string, string>, string]>([
    ['the column, before the address', { 区: '東区' }, 'higashi'],
    ['the address, before --ward', {}, 'kita'],
    ['--ward, if the address names none', { 住所: '東京都江東区1' }, 'chuo'],
  ])('comes from %s', async (_title, cells, expected) => {
    expect(
      (await publishRow('facilities', { ...ROW, ...cells }, { ward: 'chuo' }))
        ?.ward,
    ).toBe(expected);
  });

  test('an unknown ward is an error despite --ward', async () => {
    await expect(
      publishRow('facilities', { ...ROW, 区: '港区' }, { ward: 'chuo' }),
    ).rejects.toThrow(
      'column "区", value "港区": expected a ward: chuo (中央区)',
    );
  });

  test('a row that names no ward is an error', async () => {
    await expect(
      publishRow('facilities', { ...ROW, 住所: '本町1' }),
    ).rejects.toThrow('the address "本町1" or --ward');
  });

  test('an unknown --ward is refused', async () => {
    await expect(
      publishRow('facilities', ROW, { ward: 'minato' }),
    ).rejects.toThrow('unknown --ward "minato"');
  });
});
