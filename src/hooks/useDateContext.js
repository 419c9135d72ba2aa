import { useSelector } from 'react-redux';

import { selectDateFormats, selectNow } from '../store/slices/environmentSlice';

/** The arguments of the functions in `domain/dateLabels`. `now` changes every minute. */
export function useDateContext() {
  return { now: useSelector(selectNow), formats: useSelector(selectDateFormats) };
}
