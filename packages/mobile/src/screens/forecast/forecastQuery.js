export const MONTH_COUNTS = [6, 12];

export function getForecastKey(monthCount) {
  return `forecast/${monthCount}`;
}
