import moment from 'moment';

/**
 * The `dayCount` local days that end with the day of `lastDay`, oldest first,
 * each as a half-open range of timestamps.
 */
export const listLocalDays = (lastDay, dayCount) => {
  const getDayStart = dayOffset =>
    moment(lastDay).add(dayOffset, 'days').startOf('day').toISOString();
  return Array.from({ length: dayCount }, (_, index) => ({
    startsAt: getDayStart(index + 1 - dayCount),
    endsAt: getDayStart(index + 2 - dayCount),
  }));
};
