import { PALETTE } from '../colors';

/**
 * @typedef {object} TemplateTask
 * @property {string} title
 * @property {string} [notes]
 * @property {string[]} [after] The titles of its prerequisites.
 * @property {number} [weekday] It repeats weekly on this ISO weekday.
 */

const [teal, blue, violet, , , amber] = PALETTE.map(({ value }) => value);

const MOVING_HOUSE = [
  { title: 'Fix the moving date' },
  { title: 'Sort out what stays behind', notes: 'One room at a time: keep, sell, give away.' },
  { title: 'Give notice on the old home', after: ['Fix the moving date'] },
  { title: 'Get three movers’ quotes', after: ['Fix the moving date'] },
  { title: 'Book the movers', after: ['Get three movers’ quotes'] },
  {
    title: 'Move power and internet',
    notes: 'A new internet line can take weeks.',
    after: ['Fix the moving date'],
  },
  { title: 'Get boxes and tape', after: ['Sort out what stays behind'] },
  {
    title: 'Pack, room by room',
    notes: 'Label each box with its new room. Keep one bag for the first night.',
    after: ['Get boxes and tape'],
  },
  {
    title: 'Moving day',
    after: ['Book the movers', 'Pack, room by room', 'Move power and internet'],
  },
  { title: 'Clean the old home', after: ['Moving day'] },
  {
    title: 'Hand back the keys',
    notes: 'Photograph the meters and every room.',
    after: ['Clean the old home', 'Give notice on the old home'],
  },
  {
    title: 'Change your address',
    notes: 'Bank, employer, insurer, doctor.',
    after: ['Moving day'],
  },
];

const TRIP = [
  { title: 'Choose where and when' },
  { title: 'Check your passport', notes: 'Many countries ask for six more months of validity.' },
  { title: 'Ask for time off', after: ['Choose where and when'] },
  { title: 'Check entry rules', after: ['Choose where and when', 'Check your passport'] },
  { title: 'Book the journey', after: ['Ask for time off', 'Check entry rules'] },
  { title: 'Book a place to stay', after: ['Book the journey'] },
  { title: 'Get travel insurance', after: ['Book the journey'] },
  { title: 'Plan the days', after: ['Book a place to stay'] },
  { title: 'Find someone for post and plants', after: ['Book the journey'] },
  { title: 'Pack', notes: 'Chargers, medicines, copies of documents.', after: ['Plan the days'] },
  { title: 'Set off', after: ['Pack', 'Get travel insurance', 'Find someone for post and plants'] },
];

const RENOVATION = [
  { title: 'Set the budget', notes: 'Hold back about 15% for surprises.' },
  { title: 'Measure the room' },
  { title: 'Draw the plan', after: ['Set the budget', 'Measure the room'] },
  { title: 'Check for permits', after: ['Draw the plan'] },
  { title: 'Get three quotes', after: ['Draw the plan'] },
  { title: 'Order the materials', after: ['Draw the plan'] },
  { title: 'Book the trades', after: ['Get three quotes', 'Check for permits'] },
  { title: 'Clear and strip the room', after: ['Book the trades'] },
  { title: 'Wiring and plumbing', after: ['Clear and strip the room'] },
  { title: 'Plaster and paint', after: ['Wiring and plumbing', 'Order the materials'] },
  { title: 'Lay the floor', after: ['Plaster and paint'] },
  { title: 'Fit lights and fixtures', after: ['Plaster and paint'] },
  {
    title: 'Final walk-through',
    notes: 'List every fault before the last payment.',
    after: ['Lay the floor', 'Fit lights and fixtures'],
  },
];

const HOME_ROUTINE = [
  { title: 'Plan the meals', weekday: 5 },
  { title: 'Buy the groceries', weekday: 6, after: ['Plan the meals'] },
  { title: 'Cook ahead', weekday: 7, after: ['Buy the groceries'] },
  { title: 'Wash the laundry', weekday: 6 },
  { title: 'Fold and put away', weekday: 7, after: ['Wash the laundry'] },
  { title: 'Tidy every room', weekday: 6 },
  { title: 'Vacuum and mop', weekday: 6, after: ['Tidy every room'] },
  { title: 'Take out the bins', weekday: 7 },
  { title: 'Water the plants', weekday: 3 },
];

/** @type {{ id: string, name: string, summary: string, color: string, tasks: TemplateTask[] }[]} */
export const TEMPLATES = [
  {
    id: 'move',
    name: 'Moving house',
    summary: 'From notice to keys',
    color: amber,
    tasks: MOVING_HOUSE,
  },
  { id: 'trip', name: 'A trip', summary: 'From idea to departure', color: blue, tasks: TRIP },
  {
    id: 'renovation',
    name: 'A renovation',
    summary: 'Every trade in its turn',
    color: violet,
    tasks: RENOVATION,
  },
  {
    id: 'routine',
    name: 'Weekly home routine',
    summary: 'Repeats every week',
    color: teal,
    tasks: HOME_ROUTINE,
  },
];
