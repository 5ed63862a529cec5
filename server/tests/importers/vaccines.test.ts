import { expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import { listStoredItems, publishCsv } from '../support/publishing.js';

useDatabase();

const LINES = ['名称,分類,回,開始日齢,推奨日齢', '水痘,定期,1,366,366'];

test('joins the dose rows of one vaccine', async () => {
  await publishCsv('vaccines', [
    ...LINES,
    'BCG,定期,1,0,153',
    '水痘,,2,458,550',
  ]);
  expect(await listStoredItems('vaccines')).toMatchObject([
    { name: '水痘', doses: [{ recAgeDays: 366 }, { recAgeDays: 550 }] },
    { name: 'BCG', doses: [{ recAgeDays: 153 }] },
  ]);
});

test('refuses rows that disagree about their vaccine', async () => {
  await expect(
    publishCsv('vaccines', [...LINES, '水痘,任意,2,458,550']),
  ).rejects.toThrow('row 3 ("水痘"), column "分類"');
});

test("a dose's error names its own row", async () => {
  await expect(
    publishCsv('vaccines', [...LINES, '水痘,,2,458,55']),
  ).rejects.toThrow('row 3 ("水痘"), column "推奨日齢", value "55"');
});
