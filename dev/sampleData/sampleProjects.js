import { PALETTE } from '../../src/domain/colors';

const COLORS = Object.fromEntries(PALETTE.map(({ name, value }) => [name, value]));

export const SAMPLE_TAGS = [
  { name: 'Paint', color: COLORS.Amber },
  { name: 'Electrics', color: COLORS.Blue },
  { name: 'Weekend', color: COLORS.Coral },
];

export const SAMPLE_PLACES = [
  { name: 'Hardware store', lat: 52.5163, lng: 13.4105, radiusM: 200 },
  { name: 'University library', lat: 52.5205, lng: 13.3912, radiusM: 150 },
];

/**
 * Tasks name their tags, place and prerequisites. `due` and `start` are local times, `dayOffset`
 * days from the current day.
 */
export const SAMPLE_PROJECTS = [
  {
    name: 'New kitchen',
    color: COLORS.Teal,
    tasks: [
      { title: 'Set the budget', isDone: true },
      {
        title: 'Measure the walls',
        notes: 'Include the window recess and the height of the sockets.',
        due: { dayOffset: -1, hours: 18 },
        prerequisites: ['Set the budget'],
      },
      {
        title: 'Order cabinets',
        due: { dayOffset: 4, hours: 9 },
        prerequisites: ['Measure the walls'],
      },
      {
        title: 'Get three quotes',
        color: COLORS.Blue,
        tags: ['Electrics'],
        due: { dayOffset: 2, hours: 12 },
        delegatedTo: 'Electrician',
        prerequisites: ['Set the budget'],
      },
      {
        title: 'Rewire the sockets',
        color: COLORS.Blue,
        tags: ['Electrics'],
        prerequisites: ['Measure the walls', 'Get three quotes'],
      },
      {
        title: 'Pick up paint samples',
        notes: 'Sage, chalk and one darker green. Take a cabinet door along.',
        color: COLORS.Amber,
        tags: ['Paint', 'Weekend'],
        due: { dayOffset: 0, hours: 17, minutes: 30 },
        place: 'Hardware store',
        prerequisites: ['Set the budget'],
      },
      {
        title: 'Choose a colour',
        color: COLORS.Amber,
        tags: ['Paint'],
        prerequisites: ['Pick up paint samples'],
      },
      { title: 'Clear the cupboards', color: COLORS.Coral, tags: ['Weekend'] },
      {
        title: 'Remove old units',
        color: COLORS.Coral,
        tags: ['Weekend'],
        prerequisites: ['Clear the cupboards'],
      },
      {
        title: 'Paint the walls',
        color: COLORS.Amber,
        tags: ['Paint'],
        prerequisites: ['Rewire the sockets', 'Choose a colour', 'Remove old units'],
      },
      { title: 'Fit the cabinets', prerequisites: ['Order cabinets', 'Paint the walls'] },
    ],
  },
  {
    name: 'Trip to Lisbon',
    color: COLORS.Blue,
    tasks: [
      { title: 'Agree on the dates', isDone: true },
      { title: 'Ask for time off', isDone: true, prerequisites: ['Agree on the dates'] },
      { title: 'Take passport photos', isDone: true },
      {
        title: 'Renew passport',
        notes: 'Bring the old passport and two photos.',
        due: { dayOffset: 4, hours: 18 },
        prerequisites: ['Take passport photos'],
      },
      { title: 'Book the flights', prerequisites: ['Ask for time off', 'Renew passport'] },
      { title: 'Book a flat in Alfama', prerequisites: ['Book the flights'] },
      { title: 'Plan a day in Sintra', prerequisites: ['Book the flights'] },
    ],
  },
  {
    name: 'Thesis',
    color: COLORS.Violet,
    tasks: [
      { title: 'Choose a topic', isDone: true },
      { title: 'Find a supervisor', isDone: true, prerequisites: ['Choose a topic'] },
      { title: 'Review the literature', isDone: true, prerequisites: ['Choose a topic'] },
      {
        title: 'Write the proposal',
        isDone: true,
        prerequisites: ['Find a supervisor', 'Review the literature'],
      },
      { title: 'Run the interviews', isDone: true, prerequisites: ['Write the proposal'] },
      { title: 'Draft chapter one', isDone: true, prerequisites: ['Write the proposal'] },
      { title: 'Transcribe the interviews', isDone: true, prerequisites: ['Run the interviews'] },
      {
        title: 'Outline chapter two',
        due: { dayOffset: 11, hours: 18 },
        prerequisites: ['Draft chapter one', 'Transcribe the interviews'],
      },
      { title: 'Draft chapter two', prerequisites: ['Outline chapter two'] },
      {
        title: 'Check the sources',
        place: 'University library',
        prerequisites: ['Draft chapter two'],
      },
      { title: 'Write the conclusion', prerequisites: ['Draft chapter two'] },
      { title: 'Hand it in', prerequisites: ['Check the sources', 'Write the conclusion'] },
    ],
  },
  {
    name: 'Home',
    color: COLORS.Green,
    tasks: [
      { title: 'Buy compost', isDone: true },
      { title: 'Repot the fern', isDone: true, prerequisites: ['Buy compost'] },
      { title: 'Bleed the radiators', isDone: true },
      { title: 'Test the smoke alarms', isDone: true },
      { title: 'Water the plants', due: { dayOffset: 0, hours: 19 }, freq: 'weekly' },
    ],
  },
];
