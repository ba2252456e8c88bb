import {fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {ringCall} from '../../../test/calls';
import {buildParkedVisit, buildVisit} from '../../../test/factories';
import {buildErrorReply} from '../../../test/InMemoryServer';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';

const DENY_LIST_REPLY = buildErrorReply(409, 'deny_list_match', {denyListReasons: ['Court order']});
const NO_SPACE_REPLY = buildErrorReply(409, 'parking_conflict', {parkingIssue: 'no_space'});

describe('deny list', () => {
  async function attemptDeniedEntry() {
    const app = await renderApp({rows: {visits: [buildVisit()]}});
    app.server.setReply('POST /visits/:id/entry', DENY_LIST_REPLY);
    await pressButton('Mark entry for Mateo Díaz');
    await pressButton('Mark entry');
    return app;
  }

  async function overrideWithNote(note: string) {
    await fillField('Why are you letting them in?', note);
    await pressButton('Allow and report');
  }

  it('warns with the reason before entry', async () => {
    await attemptDeniedEntry();

    expect(screen.getByText('Court order')).toBeOnTheScreen();
  });

  it('blocks the second tap of a double tap, which would dismiss the warning', async () => {
    await attemptDeniedEntry();

    expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('requires a note for an override', async () => {
    const {server} = await attemptDeniedEntry();

    await overrideWithNote(' ');

    expect(server.listBodies('POST /visits/:id/entry')).toHaveLength(1);
  });

  it('repeats the entry with the note', async () => {
    const {server} = await attemptDeniedEntry();

    await overrideWithNote('Police escort');

    expect(server.listBodies('POST /visits/:id/entry')[1]).toMatchObject({
      denyListOverrideNote: 'Police escort',
    });
  });

  it('restores the typed note after a call', async () => {
    const app = await attemptDeniedEntry();
    await fillField('Why are you letting them in?', 'Police escort');

    await ringCall(app);
    await pressButton('Decline');

    expect(screen.getByDisplayValue('Police escort')).toBeOnTheScreen();
  });

  it('ignores a backdrop tap once a note is typed', async () => {
    await attemptDeniedEntry();
    await fillField('Why are you letting them in?', 'Police escort');

    fireEvent(screen.getByText('Court order'), 'backdropPress');

    expect(screen.getByDisplayValue('Police escort')).toBeOnTheScreen();
  });

  it('hides the sheet while another screen is on top', async () => {
    await attemptDeniedEntry();

    await openScreen('Handover');

    expect(screen.queryByText('Court order', {includeHiddenElements: true})).toBeNull();
  });

  it('keeps the note when a parking warning follows', async () => {
    const {server} = await renderApp();
    await openScreen('NewVisit', {visitor: buildParkedVisit()});
    server.setReply('POST /visits', DENY_LIST_REPLY);
    await pressButton('Save');
    server.setReply('POST /visits', NO_SPACE_REPLY);
    await overrideWithNote('Police escort');

    await pressButton('Save without parking');

    expect(server.listBodies('POST /visits')[2]).toMatchObject({
      denyListOverrideNote: 'Police escort',
      acceptedParkingIssue: 'no_space',
    });
  });
});

describe('Extend', () => {
  async function openExtendSheet(startAt = '2027-03-01T12:00Z') {
    const visit = buildParkedVisit({state: 'inside', startAt, endAt: '2027-03-01T14:00Z'});
    const app = await renderApp({rows: {visits: [visit]}});
    await openScreen('VisitDetail', {visitId: visit.id});
    await pressButton('Extend');
    return app;
  }

  it('counts from now for a visitor who overstayed', async () => {
    const {server} = await openExtendSheet();

    await pressButton('Until 13:00');

    expect(server.listBodies('PATCH /visits/:id')).toEqual([{endAt: '2027-03-01T16:00:00.000Z'}]);
  });

  it('warns when no space is free for the longer visit', async () => {
    const {server} = await openExtendSheet();
    server.setReply('PATCH /visits/:id', NO_SPACE_REPLY);

    await pressButton('Until 13:00');

    expect(screen.getByRole('heading', {name: 'No free space'})).toBeOnTheScreen();
  });

  it('says that the car must move when the longer visit gets another space', async () => {
    const {server} = await openExtendSheet();
    const body = buildParkedVisit({parkingSpaceId: 'space-2', parkingSpaceLabel: 'V2'});
    server.setReply('PATCH /visits/:id', {body});

    await pressButton('Until 13:00');

    expect(
      screen.getByText('Extended until 13:00. The car must move to space V2.'),
    ).toBeOnTheScreen();
  });

  it('offers no time past 24 hours', async () => {
    await openExtendSheet('2027-02-28T15:45Z');

    expect(screen.getByRole('button', {name: /^Until/})).toHaveAccessibleName('Until 12:30');
  });
});
