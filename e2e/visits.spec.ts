import moment from 'moment-timezone';

import {listRows} from './support/api';
import {expect, test} from './support/fixtures';
import {waitForUnitSelection} from './support/units';
import {createVisit, fillNewVisit, getTimestampInHours} from './support/visits';

test('assigns the first free space to a visit with parking', async ({phone, api}) => {
  await fillNewVisit(phone, {plate: 'ab-12 cd'});
  await phone.tapButton(/^Until/);
  await phone.fillField(
    'Date and time',
    // Adds to the wall clock, which repeats an hour when daylight saving ends.
    moment.tz('America/Santiago').utc(true).add(1, 'hour').format('YYYY-MM-DDTHH:mm'),
  );
  await phone.tapButton('Done');
  await phone.tapButton('Save');

  await expect(phone.getText('Space A')).toBeVisible();
  await expect(phone.getText('Active')).toBeVisible();
  expect(await listRows(api, '/visits')).toMatchObject([{plateNorm: 'AB12CD'}]);
});

test('saves without parking when no space is free', async ({phone, api, site}) => {
  await createVisit(api, site, {plate: 'AAAA11'});
  await createVisit(api, site, {plate: 'BBBB22'});

  await fillNewVisit(phone, {plate: 'GHXW21'});
  await phone.tapButton('Save');
  await expect(phone.page.getByRole('heading', {name: 'No free space'})).toBeVisible();
  await phone.tapButton('Save without parking');

  await expect(phone.getButton('Retry parking')).toBeVisible();
  expect(await listRows(api, '/visits?search=GHXW21')).toMatchObject([{parkingIssue: 'no_space'}]);
});

test('shows the parking of tomorrow’s visit as upcoming', async ({phone, api, site}) => {
  await createVisit(api, site, {
    plate: 'AB12CD',
    startAt: getTimestampInHours(24),
    endAt: getTimestampInHours(26),
  });

  await expect(phone.getButton(/^Mateo Díaz/)).toContainText('Upcoming');
});

test('finds a visit by part of its plate', async ({phone, api, site}) => {
  await createVisit(api, site, {visitorName: 'Mateo Díaz', plate: 'ab-12 cd'});
  await createVisit(api, site, {visitorName: 'Priya Nair', plate: 'KJTR48'});
  await createVisit(api, site, {visitorName: 'Owen Clarke'});
  const listedNames = phone.getText(/^(Mateo Díaz|Priya Nair|Owen Clarke)$/);
  await expect(listedNames).toHaveCount(3);

  await phone.fillField('Name or plate', 'ab12');

  await expect(listedNames).toHaveText(['Mateo Díaz']);
});

test('records entry and exit, and releases the space', async ({phone, api, site}) => {
  await createVisit(api, site, {plate: 'AB12CD'});

  await phone.tapButton(/^Mateo Díaz/);
  await phone.tapButton('Mark entry');
  await phone.tapButton('Mark exit');

  await expect(phone.getText('Released')).toBeVisible();
  expect(await listRows(api, '/visits')).toMatchObject([{state: 'left', parkingSpaceId: null}]);
  expect(await listRows(api, '/access-events')).toMatchObject([
    {kind: 'visitor_exit'},
    {kind: 'visitor_entry'},
  ]);
});

test('checks a walk-in in with three taps', async ({phone, api}) => {
  await phone.tapButton('New visit');
  await expect(phone.page.getByRole('textbox', {name: 'Name', exact: true})).toBeFocused();
  await phone.page.keyboard.type('Tomás Silva');
  await phone.page.getByRole('searchbox', {name: 'Unit or resident'}).click();
  await phone.page.keyboard.type('803');
  await waitForUnitSelection(phone);
  await phone.tapButton('Save and mark entry');

  await expect(phone.getButton('Mark exit')).toBeVisible();
  expect(await listRows(api, '/visits')).toMatchObject([{state: 'inside', unitLabel: '803'}]);
});

test('shows an entry marked on another phone', async ({phone, secondPhone, api, site}) => {
  await createVisit(api, site);

  await secondPhone.tapButton('Mark entry for Mateo Díaz');
  await secondPhone.tapButton('Mark entry');

  await expect(phone.getButton('Mark exit for Mateo Díaz')).toBeVisible();
});
