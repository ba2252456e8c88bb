import {cameras} from '../collections/cameras';
import {persistCollection} from '../collections/persistence';
import type {SiteContext} from '../types';

export function startCamerasListener(context: SiteContext): void {
  persistCollection(cameras, context);
  context.socket.on('camera_updated', camera => context.dispatch(cameras.upsertRow(camera)));
}
