import {toStorageError} from '../../api/errors';
import {SECOND_MS} from '../../constants/timing';
import {startInterval} from '../../utils/timers';
import {showErrorToast} from '../../utils/toast';
import {loadQueue} from '../queue/persistence';
import {
  replayQueue,
  selectNextJsonEntry,
  selectNextPhotoEntry,
  type NextEntrySelector,
} from '../queue/replayQueue';
import {queueUnloaded} from '../slices/queueSlice';
import type {SiteContext} from '../types';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Loads the site's offline queue and replays it whenever an entry can be sent. */
export function startQueueListener(context: SiteContext): void {
  const {dispatch, getState, siteKey} = context;
  if (getState().queue.siteKey !== siteKey) {
    dispatch(queueUnloaded());
  }
  // Photos have their own worker, so that a slow upload delays no other write.
  startReplayWorker(context, selectNextJsonEntry);
  startReplayWorker(context, selectNextPhotoEntry);
  loadQueueWithRetry(context);
}

async function loadQueueWithRetry(context: SiteContext): Promise<void> {
  if (context.signal.aborted) {
    return;
  }
  try {
    await context.dispatch(loadQueue(context.siteKey));
  } catch (cause) {
    showErrorToast(toStorageError(cause));
    setTimeout(() => loadQueueWithRetry(context), RETRY_INTERVAL_MS);
  }
}

function startReplayWorker(context: SiteContext, selectNextEntry: NextEntrySelector): void {
  let isReplaying = false;

  async function startReplay(): Promise<void> {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    try {
      await replayQueue(context, selectNextEntry);
    } finally {
      isReplaying = false;
    }
  }

  context.startListening({
    predicate: (_action, state, previousState) =>
      !isReplaying && selectNextEntry(state) !== selectNextEntry(previousState),
    effect: startReplay,
  });
  startInterval(context.signal, RETRY_INTERVAL_MS, startReplay);
  startReplay();
}
