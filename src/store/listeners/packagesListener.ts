import {pendingPackages} from '../collections/packages';
import {persistCollection} from '../collections/persistence';
import type {SiteContext} from '../types';

export function startPackagesListener(context: SiteContext): void {
  persistCollection(pendingPackages, context);
  context.socket.on('package_updated', parcel =>
    context.dispatch(pendingPackages.upsertRow(parcel)),
  );
}
