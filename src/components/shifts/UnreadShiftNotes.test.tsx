import {screen} from '@testing-library/react-native';

import {buildConfirmedShiftNote, buildShiftNote} from '../../../test/factories/shifts';
import {pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer, flushUpdates} from '../../../test/startStore';
import type {ShiftNote} from '../../api/generated';

function signInWithNotes(...notes: ShiftNote[]) {
  return renderApp({rows: {'shift-notes': notes}});
}

it('shows an unread note at sign-in', async () => {
  await signInWithNotes(buildShiftNote({text: 'Keys'}));

  expect(screen.getByText('Keys')).toBeOnTheScreen();
});

it.each([
  ['wrote', buildShiftNote({text: 'Keys', authorId: 'user'})],
  ['confirmed', buildConfirmedShiftNote({text: 'Keys'})],
])('does not show a note that the user %s', async (_description, note) => {
  await signInWithNotes(note);

  expect(screen.queryByText('Keys')).toBeNull();
});

it('confirms every note in the sheet', async () => {
  const {server} = await signInWithNotes(buildShiftNote({id: 'a'}), buildShiftNote({id: 'b'}));
  server.setReply('POST /shift-notes/a/confirm', {body: buildConfirmedShiftNote({id: 'a'})});
  server.setReply('POST /shift-notes/b/confirm', {body: buildConfirmedShiftNote({id: 'b'})});

  await pressButton('I have read them');

  expect(server.listBodies('POST /shift-notes/:id/confirm')).toHaveLength(2);
});

it('keeps a note in the sheet when its confirmation fails', async () => {
  await disconnectServer(await signInWithNotes(buildShiftNote({text: 'Keys'})));

  await pressButton('I have read it');

  expect(screen.getByText('Keys')).toBeOnTheScreen();
});

it('reopens a dismissed sheet from the banner', async () => {
  await signInWithNotes(buildShiftNote({text: 'Keys'}));
  await pressButton('Close');

  await pressButton(/1 unread shift note/);

  expect(screen.getByText('Keys')).toBeOnTheScreen();
});

it('shows only the banner for a note that arrives after sign-in', async () => {
  const {socket} = await signInWithNotes();

  await socket.receiveEvent('shift_note_updated', buildShiftNote({text: 'Keys'}));
  await flushUpdates();

  expect(screen.getByText('1 unread shift note')).toBeOnTheScreen();
  expect(screen.queryByText('Keys')).toBeNull();
});
