import { millisecondsInDay } from 'date-fns/constants';

export const TRIAL_DAY_COUNT = 14;

export function getTrialEndTime(user) {
  return Date.parse(user.trialStartedAt) + TRIAL_DAY_COUNT * millisecondsInDay;
}

/** @returns {'trial'|'purchased'|'expired'} */
export function getEntitlement(user, serverTime) {
  if (user.purchased) return 'purchased';
  return serverTime < getTrialEndTime(user) ? 'trial' : 'expired';
}

/** A started day counts as a whole day. */
export function getRemainingTrialDays(user, serverTime) {
  const remainingDays = Math.ceil((getTrialEndTime(user) - serverTime) / millisecondsInDay);
  return Math.min(TRIAL_DAY_COUNT, Math.max(0, remainingDays));
}
