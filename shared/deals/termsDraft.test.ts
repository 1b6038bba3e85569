import { expect, test } from 'vitest';

import { buildSampleDeal, OPENED_AT } from '../../test/samples/deal';
import { suggestHandoverPlace, suggestHandoverTime } from './termsDraft';

const NOW = Date.parse('2027-03-01T12:00Z');

test.each([
  {
    rule: 'the day after the arrival',
    deadline: '2027-04-01',
    arrivalDay: '2027-03-10',
    expected: '2027-03-11T18:00',
  },
  {
    rule: 'no day after the deadline',
    deadline: '2027-03-10',
    arrivalDay: '2027-03-10',
    expected: '2027-03-10T18:00',
  },
  {
    rule: 'the deadline when there is no trip',
    deadline: '2027-04-01',
    arrivalDay: null,
    expected: '2027-04-01T18:00',
  },
  { rule: 'no day before tomorrow', deadline: null, arrivalDay: '2027-02-20', expected: '2027-03-02T18:00' },
  { rule: 'an empty day when nothing is known', deadline: null, arrivalDay: null, expected: 'T18:00' },
])('suggests $rule', ({ deadline, arrivalDay, expected }) => {
  expect(suggestHandoverTime(deadline, arrivalDay, NOW)).toBe(expected);
});

test('suggests the place of the latest deal', () => {
  const deals = [
    buildSampleDeal(),
    buildSampleDeal({ handoverPlace: 'Cais do Sodré', createdAt: OPENED_AT + 1 }),
  ];
  expect(suggestHandoverPlace(deals, 'Lisbon')).toBe('Cais do Sodré');
});

test('suggests no place from a deal in which the buyer proposed terms', () => {
  const deal = buildSampleDeal({ timeline: [{ action: 'propose', actor: 'buyer', at: OPENED_AT }] });
  expect(suggestHandoverPlace([deal], 'Lisbon')).toBeUndefined();
});

test('suggests no place in another city', () => {
  expect(suggestHandoverPlace([buildSampleDeal()], 'Setúbal')).toBeUndefined();
});
