import { buildPhoneUrl } from '../../src/domain/phone';

test.each([
  ['#8000', 'tel:%238000'],
  ['011-000-1234', 'tel:0110001234'],
  ['０１１ー０００ー１２３４', 'tel:0110001234'],
  ['(011) 000-1234', 'tel:0110001234'],
  ['011(000)1234', 'tel:0110001234'],
  ['+81 11 000 1234', 'tel:+81110001234'],
  ['011-000-1234（内線56）', 'tel:0110001234'],
])('%j dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
