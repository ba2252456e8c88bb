import {accessEventFeed} from '../collections/accessEvents';
import {accessPoints} from '../collections/accessPoints';
import {persistCollection} from '../collections/persistence';
import type {SiteContext} from '../types';

export function startAccessListener(context: SiteContext): void {
  const {dispatch, socket} = context;
  persistCollection(accessPoints, context);
  socket.on('access_point_updated', accessPoint => dispatch(accessPoints.upsertRow(accessPoint)));
  socket.on('access_event', event => dispatch(accessEventFeed.upsertRow(event)));
}
