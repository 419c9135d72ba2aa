import { createDevice } from '../../../test/helpers/device';
import { createPlan } from '../../../test/helpers/plan';
import { createTags } from '../../../test/helpers/tags';
import { completeTask } from '../actions/completionActions';
import { deleteTag, updateTag } from '../actions/tagActions';
import { updateTask } from '../actions/taskActions';
import { selectSearchResults } from './searchSelectors';

let device;
let tagId;
let taskIds;

function listTitles(views) {
  return views.map(({ task }) => task.title);
}

function findOpenTitles(query) {
  return listTitles(device.select(selectSearchResults, query).openViews);
}

beforeEach(async () => {
  device = await createDevice();
  [tagId] = createTags(device, ['Week-end à Nice']);
  ({ taskIds } = createPlan(device, {
    name: 'Küche renovieren',
    tasks: [
      { title: 'Buy brushes', notes: 'For the paint.\nShop on Schloßstraße.' },
      'Paint the walls',
      'Choose paint',
      { title: 'Book a table', tagIds: [tagId] },
      { title: 'Rewire', delegated: true, delegatedTo: 'Søren Łukasz' },
      { title: 'Tile', delegated: false, delegatedTo: 'Søren' },
    ],
    links: [['Choose paint', 'Paint the walls']],
  }));
});

test.each([
  ['part of a title', 'BRUSH', ['Buy brushes']],
  ['notes', 'schlossstrasse', ['Buy brushes']],
  ['a tag', 'a nice', ['Book a table']],
  ['a tag with its sign', '#week', ['Book a table']],
  ['the delegate of a delegated task', 'soren lukasz', ['Rewire']],
  ['no former delegate', 'søren tile', []],
  ['words in any order', 'walls  paint', ['Paint the walls']],
  ['words across fields', 'table nice', ['Book a table']],
  ['nothing when one word is missing', 'paint ceiling', []],
  ['nothing for pattern characters', '.*', []],
  ['nothing for a blank query', ' \n', []],
])('finds %s', (_description, query, expectedTitles) => {
  expect(findOpenTitles(query)).toEqual(expectedTitles);
});

test('title matches come first, with actionable tasks before blocked ones', () => {
  expect(findOpenTitles('paint')).toEqual(['Choose paint', 'Paint the walls', 'Buy brushes']);
});

test('completed tasks are listed apart from open ones', () => {
  device.dispatch(completeTask(taskIds['Choose paint']));

  const { openViews, doneViews } = device.select(selectSearchResults, 'choose');

  expect([listTitles(openViews), listTitles(doneViews)]).toEqual([[], ['Choose paint']]);
});

test('finds a project by its name', () => {
  const { projectViews } = device.select(selectSearchResults, 'renov kuche');

  expect(projectViews.map(({ project }) => project.name)).toEqual(['Küche renovieren']);
});

test('an edited task is found by its new title', () => {
  findOpenTitles('grout');

  device.dispatch(updateTask(taskIds.Tile, { title: 'Grout' }));

  expect(findOpenTitles('grout')).toEqual(['Grout']);
});

test('a renamed tag is found by its new name', () => {
  findOpenTitles('holiday');

  device.dispatch(updateTag(tagId, { name: 'Holiday' }));

  expect(findOpenTitles('holiday')).toEqual(['Book a table']);
});

test('a deleted tag finds nothing', () => {
  device.dispatch(deleteTag({ id: tagId, name: 'Week-end à Nice' }));

  expect(findOpenTitles('nice')).toEqual([]);
});

test('a later search folds no task again', () => {
  findOpenTitles('paint');
  const normalize = jest.spyOn(String.prototype, 'normalize');

  findOpenTitles('walls');

  const normalizedTexts = normalize.mock.contexts.map(String);
  normalize.mockRestore();
  expect(normalizedTexts).not.toContain('ß');
});
