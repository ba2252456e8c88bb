import {createSelector} from '@reduxjs/toolkit';

import type {ShiftNote} from '../../api/generated';
import {selectProfile} from '../slices/sessionSlice';
import {createCollection} from './createCollection';

export const recentShiftNotes = createCollection<ShiftNote>({
  resource: 'shift-notes',
  params: {recent: true},
});

/** Newest first. */
export const selectShiftNotes = createSelector([recentShiftNotes.selectRows], notes =>
  [...notes].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

/** Other users' notes that the signed-in user has not confirmed. */
export const selectUnreadShiftNotes = createSelector(
  [selectShiftNotes, selectProfile],
  (notes, profile) =>
    notes.filter(
      ({authorId, confirmations}) =>
        authorId !== profile?.id && !confirmations.some(({userId}) => userId === profile?.id),
    ),
);
