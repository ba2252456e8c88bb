import type {Visit} from '../api/generated';
import {createSearchFilter, splitSearchWords} from './search';
import type {VisitFormValues} from './visitForm';

/** The fields that a past visit and a recurring authorization have in common. */
export type KnownVisitor = Pick<
  Visit,
  'id' | 'visitorName' | 'document' | 'unitId' | 'unitLabel' | 'reason' | 'plate' | 'plateNorm'
>;

type VisitorIdentity = Pick<Visit, 'visitorName' | 'unitId'>;

export const searchVisitors = createSearchFilter<KnownVisitor>(visitor => [
  visitor.visitorName,
  visitor.plateNorm,
]);

function getNameKey({visitorName}: VisitorIdentity): string {
  return splitSearchWords(visitorName).sort().join(' ');
}

export function isSameVisitor(first: VisitorIdentity, second: VisitorIdentity): boolean {
  return first.unitId === second.unitId && getNameKey(first) === getNameKey(second);
}

export function fillVisitForm(
  values: VisitFormValues,
  {visitorName, document, unitId, reason, plate}: KnownVisitor,
): VisitFormValues {
  return {...values, visitorName, document, unitId, reason, plate, needsParking: plate !== ''};
}
