import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import type { Dataset } from '../../src/schemas/datasets.js';
import { useDatabase } from '../support/database.js';
import { writeTemporaryFile } from '../support/files.js';
import { listStoredItems, publishPath } from '../support/publishing.js';

useDatabase();

async function publishWorkbook(
  dataset: Dataset,
  content: Uint8Array,
  sheet?: string,
): Promise<unknown[]> {
  await publishPath(dataset, await writeTemporaryFile('list.xlsx', content), {
    sheet,
  });
  return listStoredItems(dataset);
}

/** Produces the XML that Excel writes and write-excel-file cannot. */
function replaceXml(
  content: Uint8Array,
  pattern: RegExp,
  replacement: string,
): Uint8Array {
  const entries = Object.entries(unzipSync(content)).map(([name, bytes]) => [
    name,
    strToU8(strFromU8(bytes).replace(pattern, replacement)),
  ]);
  return zipSync(Object.fromEntries(entries));
}

/** Writes one notice whose 公開日 cell, B2, is `cellXml`. */
async function writeNoticeWorkbook(cellXml: string): Promise<Uint8Array> {
  const content = await writeExcelFile([
    ['件名', '公開日', '本文'],
    ['健診', 0, '4月です'],
  ]).toBuffer();
  return replaceXml(content, /<c r="B2".*?<\/c>/, cellXml);
}

function writeMonthlySheets(): Promise<Buffer> {
  return writeExcelFile(
    ['4月', '5月'].map(sheet => ({
      sheet,
      data: [['件名'], [`${sheet}の健診`]],
    })),
  ).toBuffer();
}

test.each([
  'yyyy/m/d',
  'm"月"d"日"',
  '[$-411]ggge"年"m"月"d"日";@',
  '[$-411]ge.m.d',
])('reads typed times and a date formatted as %s', async format => {
  const content = await writeExcelFile([
    ['イベント名', '区', '緯度', '経度', '開始日', '開始時間', '終了時間'],
    [
      '教室',
      '北区',
      43.09,
      141.34,
      { value: new Date('2027-04-02'), format },
      { value: 0.416666666, format: 'h:mm' },
      { value: 11.5 / 24, format: 'h"時"mm"分"' },
    ],
  ]).toBuffer();
  expect(await publishWorkbook('events', content)).toMatchObject([
    { start: '2027-04-02T01:00:00.000Z', end: '2027-04-02T02:30:00.000Z' },
  ]);
});

test('reads dates in two 和暦 formats', async () => {
  const content = await writeExcelFile([
    ['件名', '公開日', '掲載終了日'],
    [
      '健診',
      { value: new Date('2027-04-02'), format: '[$-411]ge.m.d' },
      { value: new Date('2027-04-03'), format: '[$-411]ggge"年"m"月"d"日"' },
    ],
  ]).toBuffer();
  expect(await publishWorkbook('notices', content)).toMatchObject([
    {
      publishedAt: '2027-04-01T15:00:00.000Z',
      expiresAt: '2027-04-03T14:59:00.000Z',
    },
  ]);
});

test('reads a Strict Open XML date as city time', async () => {
  const content = await writeNoticeWorkbook(
    '<c r="B2" t="d"><v>2027-04-02T10:00:00</v></c>',
  );
  expect(await publishWorkbook('notices', content)).toMatchObject([
    { publishedAt: '2027-04-02T01:00:00.000Z' },
  ]);
});

test.each([
  ['failed', '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>', '#N/A'],
  ['has no saved result', '<c r="B2"><f>TODAY()</f><v/></c>', '#CALC!'],
])('refuses a formula that %s', async (_title, cellXml, expectedValue) => {
  await expect(
    publishWorkbook('notices', await writeNoticeWorkbook(cellXml)),
  ).rejects.toThrow(`column "公開日", value "${expectedValue}"`);
});

test('a merged cell applies to each of its rows that has data', async () => {
  const content = await writeExcelFile([
    ['件名', '対象区'],
    ['健診', { value: '北区', rowSpan: 3 }],
    ['相談', null],
    [null, null],
    ['教室', '東区'],
  ]).toBuffer();
  expect(await publishWorkbook('notices', content)).toMatchObject([
    { wards: ['kita'] },
    { wards: ['kita'] },
    { wards: ['higashi'] },
  ]);
});

test.each([
  [undefined, '4月の健診'],
  ['5月', '5月の健診'],
])('--sheet %s reads %s', async (sheet, title) => {
  expect(
    await publishWorkbook('notices', await writeMonthlySheets(), sheet),
  ).toMatchObject([{ title }]);
});

test('reads the first visible sheet by default', async () => {
  const content = replaceXml(
    await writeMonthlySheets(),
    /<sheet /,
    '<sheet state="hidden" ',
  );
  expect(await publishWorkbook('notices', content)).toMatchObject([
    { title: '5月の健診' },
  ]);
});

test('an unknown sheet is refused with the known ones', async () => {
  await expect(
    publishWorkbook('notices', await writeMonthlySheets(), '6月'),
  ).rejects.toThrow('expected one of "4月", "5月"');
});

test.each(['list.xls', 'damaged.xlsx'])('refuses %s', async fileName => {
  const filePath = await writeTemporaryFile(fileName, 'not a zip archive');
  await expect(publishPath('notices', filePath)).rejects.toThrow(
    'save as .xlsx',
  );
});

test('refuses a workbook that expands past 100 MB', async () => {
  const content = zipSync(
    { 'xl/sharedStrings.xml': new Uint8Array(101 * 1024 * 1024) },
    { level: 1 },
  );
  await expect(publishWorkbook('notices', content)).rejects.toThrow(
    'limit of 100 MB uncompressed',
  );
});

test('refuses a sheet with a value in its last cell', async () => {
  const content = zipSync({
    'xl/worksheets/sheet1.xml': strToU8('<c r="XFD1048576"><v>1</v></c>'),
  });
  await expect(publishWorkbook('notices', content)).rejects.toThrow(
    'limit of 10,000,000 cells',
  );
});
