import { getCalendars, getLocales } from 'expo-localization';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

export function createLocale() {
  return {
    /** @returns {import('../domain/dateLabels').DateFormats} */
    getDateFormats: () => ({
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
      isMonthFirst: MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode),
    }),
  };
}
