import {formatDay, getSiteDay, type SiteDay} from './siteTime';

/** Returns `rows`, which are sorted newest first, with a title before each of the site's days. */
export function insertDayTitles<Row extends {at: string}>(
  rows: Row[],
  today: SiteDay,
): (Row | string)[] {
  const items: (Row | string)[] = [];
  let dayStartMs = Infinity;
  for (const row of rows) {
    if (Date.parse(row.at) < dayStartMs) {
      dayStartMs = getSiteDay(row.at, today.timezone).startMs;
      items.push(formatDay(row.at, today));
    }
    items.push(row);
  }
  return items;
}
