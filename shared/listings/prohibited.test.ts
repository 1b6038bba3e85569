import { describe, expect, it } from 'vitest';

import { findProhibited, findProhibitedMatch } from './prohibited';

describe('findProhibited', () => {
  it.each(['Glock 17', 'AK47 parts', 'Used gun', 'Balas calibre 22', 'Pepper spray keychain', 'ｽﾀﾝｶﾞﾝ'])(
    'classifies "%s" as weapons',
    (title) => {
      expect(findProhibited(title)).toBe('weapons');
    },
  );

  it.each(['Weed 10 grams', 'No prescription Xanax', 'Maconha prensada', 'КОКАИН', '大麻リキッド'])(
    'classifies "%s" as drugs',
    (title) => {
      expect(findProhibited(title)).toBe('drugs');
    },
  );

  it.each(['French bulldog puppies', 'Baby iguana from Mexico', 'Hamster with cage', 'Tortuga viva'])(
    'classifies "%s" as live animals',
    (title) => {
      expect(findProhibited(title)).toBe('live animals');
    },
  );

  it.each(['Gucci belt 1:1', 'Replica Omega, looks authentic', 'Bolso Prada imitación', 'Çakma Nike'])(
    'classifies "%s" as counterfeit',
    (title) => {
      expect(findProhibited(title)).toBe('counterfeit');
    },
  );

  it.each([
    'Tufting gun kit',
    'Water pistol 2 pack',
    'Shotgun microphone',
    'MacBook Air M4',
    'DMT diamond whetstone',
    'White Rabbit, 2 bags',
    'Fake leather passport holder',
    'Weed killer 500 g',
    'THC-free hemp balm',
    'Labrador puppy calendar',
    'Kitten heels size 38',
    'Faux fur Gucci slippers',
    'Seiko labels 1-1/8 in',
    'ドライフルーツ',
  ])('accepts the ordinary title "%s"', (title) => {
    expect(findProhibited(title)).toBeNull();
  });

  it.each([
    'AirPods Pro, no fakes please, must be authentic',
    'It is a gift for my puppy, who is 10 weeks old.',
    'There are counterfeits online, so buy it in the shop.',
    'I need the iPhone sealed, with a copy of the order.',
    'Counterfeits will be returned.',
    'The version without codeine.',
    'Any frame will do. Tortoise, if they have it.',
  ])('accepts the description "%s"', (description) => {
    expect(findProhibited(description)).toBeNull();
  });

  it.each([
    ['Conejo enano', 'live animals'],
    ['Beagle, 4 months', 'live animals'],
    ['Toy poodle, 9 weeks old', 'live animals'],
    ['Ball python hatchling', 'live animals'],
    ['Forged driving licence', 'counterfeit'],
    ['Fake Chanel leather bag', 'counterfeit'],
    ['Papagaio filhote', 'live animals'],
    ['LSD stamps', 'drugs'],
    ['MP5 full auto', 'weapons'],
  ])('classifies "%s" by its context as %s', (title, expectedKind) => {
    expect(findProhibited(title)).toBe(expectedKind);
  });

  it('does not exempt an item because of its extras', () => {
    expect(findProhibited('Hunting rifle with scope')).toBe('weapons');
  });

  it('does not apply an exemption from another sentence', () => {
    expect(findProhibited('One book. Also ketamine.')).toBe('drugs');
  });

  it('ignores invisible characters inside a word', () => {
    expect(findProhibited('keta\u200bmine')).toBe('drugs');
  });

  it('checks the end of a 2,000-character description', () => {
    expect(findProhibited(`${'Green tea. '.repeat(181)}Ketamine`)).toBe('drugs');
  });
});

describe('findProhibitedMatch', () => {
  it.each([
    ['Pura COCAÍNA', 'COCAÍNA'],
    ['Pocket Stun-Gun, pink', 'Stun-Gun'],
    ['🎁 ＴＨＣ oil', 'ＴＨＣ'],
  ])('returns the offending word of "%s" as typed', (title, expectedWord) => {
    expect(findProhibitedMatch(title)?.word).toBe(expectedWord);
  });
});
