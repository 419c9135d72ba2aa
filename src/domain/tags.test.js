import { countTasksByTagId, createUniqueTagNameSchema } from './tags';

const CAFE = { id: 'cafe', name: 'Café' };
const PAINT = { id: 'paint', name: 'Paint' };

test.each(['Café', 'CAFE', ' cafè '])('a new tag cannot be named %j beside Café', (name) => {
  const schema = createUniqueTagNameSchema([CAFE, PAINT]);

  expect(() => schema.validateSync(name)).toThrow('You already have “Café”.');
});

test('a tag cannot be renamed to the name of another', () => {
  expect(createUniqueTagNameSchema([CAFE, PAINT], PAINT).isValidSync('cafe')).toBe(false);
});

test('a tag can change the case of its own name', () => {
  expect(createUniqueTagNameSchema([CAFE, PAINT], PAINT).isValidSync('PAINT')).toBe(true);
});

test('a tag keeps a name that another device also created', () => {
  const tags = [PAINT, { id: 'other', name: 'Paint' }];

  expect(createUniqueTagNameSchema(tags, PAINT).isValidSync('Paint')).toBe(true);
});

test('the message quotes a name with a yup placeholder as it was typed', () => {
  const schema = createUniqueTagNameSchema([{ id: 'path', name: '${path}' }]);

  expect(() => schema.validateSync('${path}')).toThrow('You already have “${path}”.');
});

test('countTasksByTagId counts each tag of each task', () => {
  const tasks = [{ tagIds: ['cafe', 'paint'] }, { tagIds: ['paint'] }, { tagIds: [] }];

  expect(Object.fromEntries(countTasksByTagId(tasks))).toEqual({ cafe: 1, paint: 2 });
});
