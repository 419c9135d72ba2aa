import { format } from 'date-fns/format';

import { parseQuickAdd } from './quickAdd';

const CONTEXT = {
  now: Date.parse('2027-01-11T09:41:00+01:00'),
  formats: { uses24HourClock: true, isMonthFirst: false },
  literalTexts: [],
};

test.each([
  ['Call plumber tomorrow 9am', 'Call plumber', '2027-01-12 09:00'],
  ['Pay rent by Friday', 'Pay rent', '2027-01-15 18:00'],
  ['Pay rent on 1 Feb, by card', 'Pay rent, by card', '2027-02-01 18:00'],
  ['tomorrow morning run', 'run', '2027-01-12 09:00'],
  ['Meet Ana at 3', 'Meet Ana', '2027-01-11 15:00'],
  ['Swim at 8am', 'Swim', '2027-01-12 08:00'],
  ['Collect 17:30', 'Collect', '2027-01-11 17:30'],
  ['Check the oven in 2 hours', 'Check the oven', '2027-01-11 11:41'],
  ['Renew in 3 days', 'Renew', '2027-01-14 18:00'],
  ['Mow sat', 'Mow', '2027-01-16 18:00'],
  ['File 5/3/2027', 'File', '2027-03-05 18:00'],
  ['Move Monday meeting Thursday', 'Move Monday meeting', '2027-01-14 18:00'],
])('"%s" is "%s", due %s', (text, expectedTitle, expectedDue) => {
  const { title, due } = parseQuickAdd(text, CONTEXT);

  expect([title, format(due.dueAt, 'yyyy-MM-dd HH:mm')]).toEqual([expectedTitle, expectedDue]);
});

test.each([
  'Buy sun cream',
  'Lie in the sun',
  'Do it now',
  'Study for 2 hours',
  'Book a day off',
  'Buy 1/2 kg of flour',
  'March to the shop',
  'Evening walk',
  'Review last week',
  'Read today’s paper',
  'Close ticket #123',
  'Learn C#',
  'Tomorrow',
])('"%s" is all title', (text) => {
  expect(parseQuickAdd(text, CONTEXT)).toEqual({ title: text, due: null, tagNames: [] });
});

test('hashtags become tags, once each', () => {
  expect(parseQuickAdd('Paint #house the hall #Küche #HOUSE', CONTEXT)).toMatchObject({
    title: 'Paint the hall',
    tagNames: ['HOUSE', 'Küche'],
  });
});

test('a hashtag that names a day is not a due date', () => {
  expect(parseQuickAdd('Mow #weekend #monday', CONTEXT).due).toBeNull();
});

test('literal texts stay in the title', () => {
  const context = { ...CONTEXT, literalTexts: ['tomorrow', '#house'] };

  expect(parseQuickAdd('Plan tomorrow #house', context).title).toBe('Plan tomorrow #house');
});
