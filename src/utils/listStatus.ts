import type {ListStatus} from '../types/listStatus';

/** Returns the status of a screen that needs every one of several lists. */
export function combineListStatuses(statuses: ListStatus[]): ListStatus {
  return {
    hasData: statuses.every(status => status.hasData),
    error: statuses.find(status => status.error)?.error,
    refetch: () => Promise.all(statuses.map(status => status.refetch())),
  };
}
