import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toInstant } from '../../src/domain/cityTime.js';
import {
  parseDateText,
  parseDateTimeText,
  parseTimeText,
} from '../../src/domain/dateText.js';

const instants = fc.date({
  min: new Date('2019-05-01'),
  max: new Date('2099-12-31'),
  noInvalidDate: true,
});

describe('parseDateText', () => {
  test.each([
    '2027-04-02',
    '2027/4/2',
    '2027.4.2',
    '2027年4月2日',
    '２０２７年４月２日',
    '2027年 4月 2日（金）',
    '令和9年4月2日',
    'R9.4.2',
  ])('reads %s', text => {
    expect(parseDateText(text)).toBe('2027-04-02');
  });

  test.each([
    '4月2日',
    '4/2',
    '4/2/2027',
    '27/4/2',
    '未定',
    '2027/2/29',
    '2027/4/1 2',
    '2027/4/2頃',
    '2027/4/2(土)',
    '46479',
  ])('rejects %s', text => {
    expect(parseDateText(text)).toBeUndefined();
  });

  test('reads any date as Intl writes it in the Japanese calendar', () => {
    const format = new Intl.DateTimeFormat('ja-JP-u-ca-japanese', {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
    const property = fc.property(instants, instant => {
      expect(parseDateText(format.format(instant))).toBe(
        instant.toISOString().slice(0, 10),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseTimeText', () => {
  test.each([
    ['7:30:00', '07:30'],
    ['10：00', '10:00'],
    ['10時', '10:00'],
    ['9時5分', '09:05'],
    ['午後1時半', '13:30'],
    ['午後0時30分', '12:30'],
    ['1:30 PM', '13:30'],
    ['12:00 AM', '00:00'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTimeText(text)).toBe(expected);
  });

  test.each(['10', '25:00', '10:60', '10時頃', '10:00～11:00'])(
    'rejects %s',
    text => {
      expect(parseTimeText(text)).toBeUndefined();
    },
  );
});

describe('parseDateTimeText', () => {
  test.each([
    '2027/4/2 10:00',
    '2027-04-02T10:00',
    '2027年4月2日(金)午前10時',
    '2027-04-02T01:00:00Z',
    '2027-04-02 10:00:00+09:00',
  ])('reads %s as city time', text => {
    expect(parseDateTimeText(text, 540)).toEqual({
      date: '2027-04-02',
      time: '10:00',
    });
  });

  test('rejects a valid date with an invalid time', () => {
    expect(parseDateTimeText('2027/4/2 25:00', 540)).toBeUndefined();
  });

  test('keeps any ISO 8601 instant exactly, at any UTC offset', () => {
    const offsets = fc.integer({ min: -720, max: 840 });
    const property = fc.property(instants, offsets, (instant, offset) => {
      const text = instant.toISOString();
      const { date = '', time = '' } = parseDateTimeText(text, offset) ?? {};
      expect(toInstant({ date, time }, offset)).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});
