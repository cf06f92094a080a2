// Calendar dates are `YYYY-MM-DD`. Date.parse reads them as UTC, so no device's zone can shift one.
const DAY_MS = 86_400_000;

export const addDays = (date, count) =>
  new Date(Date.parse(date) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
