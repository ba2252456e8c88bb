import type {AccessEvent, AccessPoint} from '../api/generated';
import type {IconName} from '../components/common/Icon';
import {i18n} from '../i18n';
import type {Appearance, Summary} from '../types/summary';
import {joinDetails} from './text';

export const ACCESS_POINT_ICONS: Record<AccessPoint['type'], IconName> = {
  door: 'door',
  barrier: 'boom-gate-up-outline',
};

export const EVENT_APPEARANCES = {
  remote_open: {icon: 'lock-open-variant-outline', tone: 'accent'},
  remote_open_failed: {icon: 'lock-alert-outline', tone: 'danger'},
  remote_open_unconfirmed: {icon: 'lock-question', tone: 'warning'},
  visitor_entry: {icon: 'login', tone: 'success'},
  visitor_exit: {icon: 'logout', tone: 'secondary'},
  denied: {icon: 'cancel', tone: 'warning'},
  forced: {icon: 'alert-outline', tone: 'danger'},
} satisfies Record<string, Appearance>;

/** True if the door may have opened although the command is logged as failed. */
export function isUnconfirmed(failureReason: AccessEvent['failureReason']): boolean {
  return failureReason === 'timeout' || failureReason === 'unconfirmed';
}

export function describeAccessEvent(event: AccessEvent): Summary {
  const kind = getDisplayedKind(event);
  return {
    ...EVENT_APPEARANCES[kind],
    title: i18n.t(`access.event.${kind}`, {name: event.visitorName || i18n.t('access.visitor')}),
    detail: joinDetails(event.accessPointName, event.actorName),
  };
}

function getDisplayedKind({kind, failureReason}: AccessEvent): keyof typeof EVENT_APPEARANCES {
  if (failureReason === null) {
    return kind;
  }
  return isUnconfirmed(failureReason) ? 'remote_open_unconfirmed' : 'remote_open_failed';
}
