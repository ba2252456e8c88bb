import {SECOND_MS} from '../../constants/timing';
import {loadQueue} from '../queue/persistence';
import {replayQueue, selectNextEntry} from '../queue/replayQueue';
import {queueUnloaded} from '../slices/queueSlice';
import type {SiteContext} from '../types';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Loads the site's offline queue and replays it whenever an entry can be sent. */
export function startQueueListener({dispatch, signal, siteKey, startListening}: SiteContext): void {
  let isReplaying = false;

  async function startReplay(): Promise<void> {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    try {
      await dispatch(replayQueue(signal));
    } finally {
      isReplaying = false;
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectNextEntry(state) !== selectNextEntry(previousState),
    effect: startReplay,
  });

  const retryTimer = setInterval(startReplay, RETRY_INTERVAL_MS);
  signal.addEventListener('abort', () => {
    clearInterval(retryTimer);
    dispatch(queueUnloaded());
  });
  dispatch(loadQueue(siteKey));
}
