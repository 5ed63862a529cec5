import { truncate } from 'node:fs/promises';

import Encoding from 'encoding-japanese';
import { describe, expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import { writeTemporaryFile } from '../support/files.js';
import {
  listStoredIds,
  listStoredItems,
  publishCsv,
  publishPath,
  publishRow,
} from '../support/publishing.js';

useDatabase();

const TEXT = 'タイトル,本文\n健診①,髙橋\n';

test.each([
  ['UTF-8', TEXT],
  ['UTF-8 with a BOM', `\uFEFF${TEXT}`],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  [
    'CP932',
    Buffer.from(
      Encoding.convert(TEXT, { from: 'UNICODE', to: 'SJIS', type: 'array' }),
    ),
  ],
  ['tabs', TEXT.replaceAll(',', '\t')],
  ['semicolons', TEXT.replaceAll(',', ';')],
  ['mixed line ends', TEXT.replace('\n', '\r\n')],
  ['a title above the header', `お知らせ一覧; 4月\n\n${TEXT}`],
  ['empty rows', TEXT.replaceAll('\n', '\n,\n\n')],
  ['a repeated header', `${TEXT}タイトル,本文`],
  ['the header in two languages', TEXT.replace('\n', '\ntitle,body\n')],
  [
    'mixed case, width and spaces in headers',
    ' ＴＩＴＬＥ ,本\u3000文\n健診①,髙橋',
  ],
])('reads a file with %s', async (_title, content) => {
  await publishPath('notices', await writeTemporaryFile('list.csv', content));
  expect(await listStoredItems('notices')).toMatchObject([
    { title: '健診①', body: '髙橋' },
  ]);
});

test('publishes text as typed', async () => {
  const cells = { title: 'ﾊﾟﾊﾟＡＢＣ（１）', body: '\u3000一行目\n二行目' };
  expect(await publishRow('notices', cells)).toMatchObject(cells);
});

test('reads translations from _en and _英語 columns', async () => {
  const notice = await publishRow('notices', {
    title: '健診',
    title_en: 'Checkup',
    本文_英語: 'In April',
  });
  expect(notice?.translations).toEqual({
    en: { title: 'Checkup', body: 'In April' },
  });
});

test('reads lists of Japanese labels', async () => {
  const cells = {
    制度名: '手当',
    目的: 'お金・相談',
    年齢区分: '０歳、1〜2歳',
    対象区: '北区,chuo',
  };
  expect(await publishRow('systems', cells)).toMatchObject({
    purposes: ['money', 'consultation'],
    ageBands: ['0', '1-2'],
    wards: ['kita', 'chuo'],
  });
});

test('a notice lasts through its expiry date', async () => {
  const notice = await publishRow('notices', {
    title: '健診',
    公開日: '2027/4/1',
    掲載終了日: '2027/4/2',
  });
  expect(notice?.expiresAt).toBe('2027-04-02T14:59:00.000Z');
});

test("an error names the spreadsheet's row, the column, the value and the form", async () => {
  await expect(
    publishCsv('notices', [
      '一覧',
      '',
      'タイトル,公開日',
      '"二\n行",2027/4/1',
      '健診,未定',
    ]),
  ).rejects.toThrow(
    'row 5 ("健診"), column "公開日", value "未定": expected an existing date with its year first',
  );
});

test.each([
  ['no header', ['a,b', '1,2'], 'no header in the first 30 rows'],
  ['a missing column', ['本文', 'a'], 'missing columns: title or タイトル'],
  [
    'two columns for one field',
    ['title,件名', 'a,b'],
    'name the same field title',
  ],
  ['an unquoted delimiter', ['title,body', 'a,b,c'], 'expected 2 cells'],
  [
    'an unclosed quote',
    ['title,body', 'a,"b', 'c,d'],
    'invalid CSV from row 2',
  ],
  [
    'an unclosed quote before a quoted cell',
    ['title,body', 'a,"b', 'c,"d"'],
    'invalid CSV from row 2',
  ],
  ['a control character', ['title', '健診\v'], 'line 2 has "\\u000b"'],
  ['a NUL byte', ['title,body', '健診,a\0b'], 'line 2 has a NUL byte'],
  [
    'the error of a formula',
    ['title,body', '健診,#N/A'],
    'column "body", value "#N/A"',
  ],
])('refuses a file with %s', async (_title, lines, expectedMessage) => {
  await expect(publishCsv('notices', lines)).rejects.toThrow(expectedMessage);
});

test('keeps a quote inside an unquoted cell', async () => {
  await publishCsv('notices', ['title,body', '健診,a "b" c']);
  expect(await listStoredItems('notices')).toMatchObject([{ body: 'a "b" c' }]);
});

test('refuses a CP932 file with a user-defined character', async () => {
  const lines = Encoding.convert('タイトル,本文\n健診,なぜ?\n相談,', {
    from: 'UNICODE',
    to: 'SJIS',
    type: 'array',
  });
  const filePath = await writeTemporaryFile(
    'notices.csv',
    Buffer.from([...lines, 0xf0, 0x40]),
  );
  await expect(publishPath('notices', filePath)).rejects.toThrow(
    'line 3 has a character that Unicode lacks',
  );
});

test('refuses a notice whose only date is under an unknown header', async () => {
  await expect(
    publishRow('notices', { title: '健診', 解禁日: '2027/4/2' }),
  ).rejects.toThrow('--column "解禁日=publishedAt"');
});

test.each(['公開開始日', '公開予定日', '掲載日時', '配信日時'])(
  'reads %s as publishedAt',
  async header => {
    const notice = await publishRow('notices', {
      title: '健診',
      [header]: '2027/4/2 9:00',
    });
    expect(notice?.publishedAt).toBe('2027-04-02T00:00:00.000Z');
  },
);

describe('footnotes and totals', () => {
  const LINES = ['title,body', '健診,4月です'];

  test.each([
    '※予定は変わります,',
    '注1）予定は変わります',
    '※,予定は変わります',
    ',出典：保健所',
    '合計,1件',
    '以上',
  ])('omits the row %s', async line => {
    await publishCsv('notices', [...LINES, line]);
    expect(await listStoredItems('notices')).toMatchObject([{ title: '健診' }]);
  });

  test('lists an omitted row in the report', async () => {
    const { notes } = await publishCsv('notices', [...LINES, '合計,1件']);
    expect(notes).toContain('  row 3 ("合計 1件")');
  });

  test.each(['※重要※休館', '計測会'])(
    'publishes an item titled %s',
    async title => {
      expect(
        await publishRow('notices', { title, body: '4月です' }),
      ).toMatchObject({ title });
    },
  );

  test.each(['notices', 'systems'] as const)(
    'refuses a row of %s that has only a title',
    async dataset => {
      await expect(
        publishCsv(dataset, [...LINES, '詳しくは区役所へ,']),
      ).rejects.toThrow(/row 3 .* a heading or a footnote/);
    },
  );
});

describe('--column', () => {
  test("replaces the field's own column", async () => {
    const column = [{ header: '見出し', value: 'title' }];
    const notice = await publishRow(
      'notices',
      { 件名: '内部用', 見出し: '健診' },
      { column },
    );
    expect(notice?.title).toBe('健診');
  });

  test('ignores a column when the field is empty', async () => {
    const column = [{ header: '本文', value: '' }];
    const { notes } = await publishCsv(
      'notices',
      ['件名,本文', '健診,内部用'],
      { column },
    );
    expect(notes).toEqual(['Ignored columns: "本文"']);
  });

  test.each([
    ['見出し', 'body', 'no column "見出し"'],
    ['件名', 'heading', 'unknown field "heading"'],
  ])('refuses %s=%s', async (header, value, expectedMessage) => {
    await expect(
      publishRow('notices', { 件名: '健診' }, { column: [{ header, value }] }),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('--where', () => {
  const LINES = [
    'id,title,部署,状態',
    'a,健診,保健,公開',
    'b,入園,保育,公開',
    'c,草稿,保育,下書き',
    'd,,契約,公開',
  ];

  test('keeps rows that match one value of every column', async () => {
    const where = [
      { header: '部署', value: '保健' },
      { header: '部署', value: '保育' },
      { header: '状態', value: '公開' },
    ];
    await publishCsv('notices', LINES, { where });
    expect(await listStoredIds('notices')).toEqual(['a', 'b']);
  });

  test('refuses a value that no row has', async () => {
    await expect(
      publishCsv('notices', LINES, {
        where: [{ header: '部署', value: '保' }],
      }),
    ).rejects.toThrow('matches 0 of 4 rows');
  });
});

describe('limits', () => {
  test('refuses a file over 20 MB', async () => {
    const filePath = await writeTemporaryFile('list.csv');
    await truncate(filePath, 20 * 1024 * 1024 + 1);
    await expect(publishPath('notices', filePath)).rejects.toThrow(
      'limit of 20 MB',
    );
  });

  test('refuses a line over 100,000 characters', async () => {
    await expect(publishCsv('notices', [','.repeat(100_001)])).rejects.toThrow(
      'limit of 100,000 characters',
    );
  });

  test('refuses over 100,000 rows', async () => {
    await expect(
      publishCsv('notices', ['title', 'a\n'.repeat(100_001)]),
    ).rejects.toThrow('limit of 100,000 rows');
  });
});
