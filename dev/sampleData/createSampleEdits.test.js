import { createSampleEdits } from './createSampleEdits';

const NOW = Date.parse('2027-01-11T09:41:00+01:00');

function getTasks(edits) {
  return edits.filter(({ entityType }) => entityType === 'task').map(({ fields }) => fields);
}

it('refers only to entities that an earlier edit creates', () => {
  const createdIds = new Set();
  const unknownIds = [];
  for (const { entityId, fields } of createSampleEdits(NOW)) {
    const ids = Object.keys(fields)
      .filter((name) => /Ids?$/.test(name))
      .flatMap((name) => fields[name]);
    unknownIds.push(...ids.filter((id) => id !== null && !createdIds.has(id)));
    createdIds.add(entityId);
  }
  expect(unknownIds).toEqual([]);
});

it('dates tasks in local time, relative to now', () => {
  const tasks = getTasks(createSampleEdits(NOW));
  expect(tasks.find(({ title }) => title === 'Water the plants')).toMatchObject({
    dueAt: '2027-01-11T18:00:00.000Z',
    recurrence: { freq: 'weekly', anchor: '2027-01-11T19:00' },
  });
});

it.each(['createdAt', 'sortIndex'])('gives tasks an increasing %s', (field) => {
  const values = getTasks(createSampleEdits(NOW)).map((task) => task[field]);
  expect(values.slice(1).filter((value, index) => value <= values[index])).toEqual([]);
});
