import { casual, GB } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { DEFAULT_DUE_TIME } from './schedule';

const HOURS_BY_DAY_PART = { morning: 9, afternoon: 15, evening: 18, tonight: 20 };
const LAST_HOUR_READ_AS_AFTERNOON = 6;

/** Text that the parser reads as a date, but that is more often part of a title. */
const AMBIGUOUS_TEXT = /^(?:now|\d+\/\d+|weekend|weekday)$/i;
const AMBIGUOUS_WEEKDAY = /^(?:sat|sun|wed)$/i;
const PREPOSITION = /\b(?:due |due by |by |on |at )$/i;

function isDueDate({ text, index, start }, sourceText) {
  const followingText = sourceText.slice(index + text.length);
  if (AMBIGUOUS_TEXT.test(text) || /^['’]s\b/.test(followingText)) return false;
  if (AMBIGUOUS_WEEKDAY.test(text)) {
    return followingText.trim() === '' && !/\bthe $/i.test(sourceText.slice(0, index));
  }
  // "in 2 hours" is a due date, while "for 2 hours" and "a day off" are durations.
  if (start.tags().has('result/relativeDate')) return /^(?:in|next|this) /i.test(text);
  return ['day', 'weekday', 'hour'].some((component) => start.isCertain(component));
}

function getTime({ text, start }) {
  if (!start.isCertain('hour')) {
    const dayPart = Object.keys(HOURS_BY_DAY_PART).find((name) =>
      text.toLowerCase().includes(name),
    );
    return dayPart ? { hours: HOURS_BY_DAY_PART[dayPart], minutes: 0 } : DEFAULT_DUE_TIME;
  }
  const hours = start.get('hour');
  const isAfternoon =
    !start.isCertain('meridiem') &&
    hours <= LAST_HOUR_READ_AS_AFTERNOON &&
    /\bat [1-9](?::\d\d)?\b/i.test(text);
  return { hours: isAfternoon ? hours + 12 : hours, minutes: start.get('minute') };
}

function getDueDate(result, now) {
  const hasDay = result.start.isCertain('day') || result.start.isCertain('weekday');
  const dueDate = set(startOfDay(hasDay ? result.start.date() : now), getTime(result));
  return hasDay || dueDate.getTime() > now ? dueDate : addDays(dueDate, 1);
}

/**
 * Finds the phrases of `text` that name a due date, today or later.
 * @returns {{ index: number, text: string, dueAt: string }[]} Each includes a leading "by" or "on".
 */
export function findDueDates(text, now, formats) {
  const parser = formats.isMonthFirst ? casual : GB;
  return parser
    .parse(text, new Date(now), { forwardDate: true })
    .filter((result) => isDueDate(result, text))
    .map((result) => {
      const [preposition = ''] = PREPOSITION.exec(text.slice(0, result.index)) ?? [];
      return {
        index: result.index - preposition.length,
        text: preposition + result.text,
        dueAt: getDueDate(result, now).toISOString(),
      };
    })
    .filter(({ dueAt }) => new Date(dueAt) >= startOfDay(now));
}
