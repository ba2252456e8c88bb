import {NOW} from '../../test/factories';
import {insertDayTitles} from './daySections';
import {getSiteDay} from './siteTime';

it('starts a section at midnight in the site’s time zone', () => {
  const noonRow = {at: '2027-03-01T15:00:00Z'};
  const midnightRow = {at: '2027-03-01T03:00:00Z'};
  const previousDayRow = {at: '2027-03-01T02:59:59Z'};
  const today = getSiteDay(NOW, 'America/Santiago');

  const items = insertDayTitles([noonRow, midnightRow, previousDayRow], today);

  expect(items).toEqual(['Today', noonRow, midnightRow, 'Yesterday', previousDayRow]);
});
