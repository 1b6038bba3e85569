import { expect, test } from 'vitest';

import { buildRequest, buildTrip } from '../../test/samples/tripDocuments';
import type { ItemRequest } from '../listings/documents';
import type { Trip } from './documents';
import { isTripMatch } from './matching';

const SETUBAL = { latitude: 38.52, longitude: -8.89, timeZone: 'Europe/Lisbon' };
const PORTO = { latitude: 41.15, longitude: -8.61, timeZone: 'Europe/Lisbon' };
const VIENNA = { latitude: 48.21, longitude: 16.37, timeZone: 'Europe/Vienna' };
const BRATISLAVA = { latitude: 48.15, longitude: 17.11, timeZone: 'Europe/Bratislava' };

type MatchCase = [description: string, trip: Partial<Trip>, request: Partial<ItemRequest>];

test.each<MatchCase>([
  ['the same origin and destination', {}, {}],
  ['a request from anywhere', {}, { originCountry: null }],
  ['a nearby destination', {}, { destLocation: SETUBAL }],
  [
    'a nearby destination across a border',
    { toCountry: 'AT', toLocation: VIENNA },
    { destCountry: 'SK', destLocation: BRATISLAVA },
  ],
  ['an arrival on the deadline', { arriveAt: '2027-03-02' }, { deadline: '2027-03-02' }],
  ['a weight equal to the remaining space', { reservedGrams: 7000 }, { quantity: 3 }],
  ['an active trip', { state: 'active' }, {}],
])('matches %s', (_description, trip, request) => {
  expect(isTripMatch(buildTrip(trip), buildRequest(request))).toBe(true);
});

test.each<MatchCase>([
  ['another origin country', {}, { originCountry: 'US' }],
  ['a distant destination in the same country', {}, { destLocation: PORTO }],
  ['an arrival after the deadline', { arriveAt: '2027-03-03' }, { deadline: '2027-03-02' }],
  ['a weight one gram above the remaining space', { reservedGrams: 7001 }, { quantity: 3 }],
  ['a completed trip', { state: 'completed' }, {}],
  ['a cancelled trip', { state: 'cancelled' }, {}],
  ['a request that is already agreed', {}, { state: 'matched' }],
  ['a suspended traveler', { isHidden: true }, {}],
  ['a suspended buyer', {}, { isHidden: true }],
  ['the request of the traveler', { travelerId: 'ana' }, { buyerId: 'ana' }],
])('does not match %s', (_description, trip, request) => {
  expect(isTripMatch(buildTrip(trip), buildRequest(request))).toBe(false);
});
