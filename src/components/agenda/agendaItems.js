/**
 * A row of the list. `day` is the day that the week strip selects while the row is at the top.
 * @typedef {object} AgendaItem
 * @property {'overdueLabel'|'dayLabel'|'entry'|'freeDay'|'moreOccurrences'} type
 * @property {number} day
 */

function listEntryItems(entries, day) {
  return entries.map((entry, index) => ({
    type: 'entry',
    day,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function listDayItems({ day, entries }) {
  const label = { type: 'dayLabel', day };
  if (entries.length === 0) return [label, { type: 'freeDay', day }];
  return [label].concat(listEntryItems(entries, day));
}

function includeDay(days, day) {
  if (days.some((group) => group.day === day)) return days;
  return [...days, { day, entries: [] }].sort((first, second) => first.day - second.day);
}

/**
 * Flattens `agenda`. `pickedDay` is listed even when nothing is due, so that a tap always lands.
 * @param {import('../../domain/agenda').Agenda} agenda
 * @param {import('../../domain/agenda').AgendaRange} range
 * @returns {AgendaItem[]}
 */
export function listAgendaItems({ overdueEntries, days, hasLaterOccurrences }, range, pickedDay) {
  const { today, occurrenceEnd } = range;
  const listedDays = includeDay(days, pickedDay);
  return [].concat(
    overdueEntries.length > 0 ? { type: 'overdueLabel', day: today } : [],
    listEntryItems(overdueEntries, today),
    listedDays.filter(({ day }) => day < occurrenceEnd).flatMap(listDayItems),
    hasLaterOccurrences ? { type: 'moreOccurrences', day: occurrenceEnd } : [],
    listedDays.filter(({ day }) => day >= occurrenceEnd).flatMap(listDayItems),
  );
}

/** @param {AgendaItem} item */
export function getAgendaItemKey({ type, day, entry }) {
  return type === 'entry' ? `${entry.view.task.id} ${entry.dueAt}` : `${type} ${day}`;
}
