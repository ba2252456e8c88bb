import {intercoms} from '../collections/intercoms';
import {persistCollection} from '../collections/persistence';
import {recentShiftNotes} from '../collections/shiftNotes';
import type {SiteContext} from '../types';

export function startHandoverListener(context: SiteContext): void {
  persistCollection(intercoms, context);
  persistCollection(recentShiftNotes, context);
  context.socket.on('shift_note_updated', note =>
    context.dispatch(recentShiftNotes.upsertRow(note)),
  );
}
