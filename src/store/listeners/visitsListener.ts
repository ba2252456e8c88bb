import {authorizations} from '../collections/authorizations';
import {persistCollection} from '../collections/persistence';
import {units} from '../collections/units';
import {currentVisits} from '../collections/visits';
import type {SiteContext} from '../types';

export function startVisitsListener(context: SiteContext): void {
  persistCollection(units, context);
  persistCollection(authorizations, context);
  persistCollection(currentVisits, context);
  context.socket.on('visit_updated', visit => context.dispatch(currentVisits.upsertRow(visit)));
}
