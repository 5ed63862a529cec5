import { strToU8, zipSync } from 'fflate';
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

test.each([
  [undefined, '4月の健診'],
  ['5月', '5月の健診'],
])('--sheet %s reads %s', async (sheet, title) => {
  expect(
    await publishWorkbook('notices', await writeMonthlySheets(), sheet),
  ).toMatchObject([{ title }]);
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
