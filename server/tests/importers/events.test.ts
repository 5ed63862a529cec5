import { expect, test } from 'vitest';

import { useDatabase } from '../support/database.js';
import { publishRow } from '../support/publishing.js';

useDatabase();

type Cells = Record<string, string>;

const ROW = {
  イベント名: '教室',
  区: '北区',
  緯度: '43.09',
  経度: '141.34',
  開始日: '2027/4/2',
};

function toUtc(cityTime: string): string {
  return new Date(`2027-${cityTime}+09:00`).toISOString();
}

test.each<[Cells, string, string, boolean]>([
  [
    { 開始時間: '10時', 終了時間: '11：30' },
    '04-02T10:00',
    '04-02T11:30',
    false,
  ],
  [
    { 開始日: '2027/4/2 10:00', 終了日: '2027/4/3 9:00' },
    '04-02T10:00',
    '04-03T09:00',
    false,
  ],
  [{}, '04-02T00:00', '04-02T23:59', true],
  [
    { 終了日: '2027/4/4', 開始時間: '0:00', 終了時間: '0:00' },
    '04-02T00:00',
    '04-04T23:59',
    true,
  ],
])('reads the period of %j', async (cells, start, end, isAllDay) => {
  expect(await publishRow('events', { ...ROW, ...cells })).toMatchObject({
    start: toUtc(start),
    end: toUtc(end),
    isAllDay,
  });
});

test.each<[Cells, string]>([
  [{ 開始日: '4月2日' }, '開始日'],
  [{ 終了日: '未定' }, '終了日'],
  [{ 終了日: '2027/4/1' }, '終了日'],
  [{ 開始時間: '未定' }, '開始時間'],
  [{ 開始時間: '10:00', 終了時間: '' }, '終了時間'],
  [{ 開始時間: '10:00', 終了時間: '9:00' }, '終了時間'],
  [
    { 開始日: '2027/4/2 9:00', 開始時間: '10:00', 終了時間: '11:00' },
    '開始時間',
  ],
  [{ 定員: '各回10名' }, '定員'],
  [{ コンテンツURL: 'ftp://example.org/' }, 'コンテンツURL'],
])('reports %j once, in column %s', async (cells, column) => {
  await expect(publishRow('events', { ...ROW, ...cells })).rejects.toThrow(
    new RegExp(`^.*\n.*column "${column}".*$`),
  );
});

test('reads the older national headers', async () => {
  const cells = {
    NO: '0001',
    イベント名_英語: 'Class',
    場所名称: '会館',
    説明: '内容',
    定員: '20組',
  };
  expect(await publishRow('events', { ...ROW, ...cells })).toMatchObject({
    id: '0001',
    type: 'other',
    venueName: '会館',
    description: '内容',
    capacity: 20,
    translations: { en: { title: 'Class' } },
  });
});

test.each<[Cells, boolean]>([
  [{}, false],
  [{ 参加申込方法: '申込不要' }, false],
  [{ 参加申込方法: '電話' }, true],
  [{ 参加申込方法: '当日までに電話' }, true],
  [{ 参加申込方法: '電話（会員登録は不要）' }, true],
  [{ 参加申込終了日: '2027/4/1' }, true],
  [{ 参加申込方法: '電話', 要予約: '無' }, false],
])('%j gives bookingRequired %s', async (cells, expected) => {
  expect(
    (await publishRow('events', { ...ROW, ...cells }))?.bookingRequired,
  ).toBe(expected);
});

test('links to the booking page when there is one', async () => {
  const event = await publishRow('events', {
    ...ROW,
    URL: 'https://example.org/about',
    申込URL: 'https://example.org/book',
  });
  expect(event?.url).toBe('https://example.org/book');
});

test.each(['中止', '延期'])('omits an event whose 状態 is %s', async status => {
  expect(await publishRow('events', { ...ROW, 状態: status })).toBeUndefined();
});
