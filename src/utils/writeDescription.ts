import type {ApiError} from '../api/errors';
import type {Unit} from '../api/generated';
import {i18n} from '../i18n';
import type {Write} from '../store/queue/types';
import {getErrorMessage} from './errorMessages';
import {formatTimeRange, type SiteDay} from './siteTime';
import {joinDetails, maskDocument} from './text';

export function getWriteTime({kind, body}: Write): string {
  switch (kind) {
    case 'createPackage':
      return body.receivedAt;
    case 'handOverPackage':
      return body.deliveredAt;
    default:
      return body.at;
  }
}

/** Summarizes what the user typed for `write`. */
export function describeWriteData(
  {kind, body}: Write,
  unitsById: Record<string, Unit>,
  today: SiteDay,
): string {
  switch (kind) {
    case 'createVisit': {
      const unit = unitsById[body.unitId];
      return joinDetails(
        unit && i18n.t('common.unit', {label: unit.label}),
        formatTimeRange(body.startAt, body.endAt, today),
        body.plate,
        body.document && maskDocument(body.document),
        body.reason,
      );
    }
    case 'createPackage':
      return joinDetails(body.carrier, body.description, body.storageLocation, body.trackingNumber);
    case 'handOverPackage':
      return i18n.t('packages.timeline.delivered', {name: body.receivedBy});
    default:
      return '';
  }
}

/** Names the two fields that can become invalid while a write is queued. */
export function describeRejection(rejection: ApiError): string {
  if (rejection.fields?.unitId) {
    return i18n.t('offline.rejections.unitId');
  }
  if (rejection.fields?.recordedBy) {
    return i18n.t('offline.rejections.recordedBy');
  }
  return getErrorMessage(rejection);
}
