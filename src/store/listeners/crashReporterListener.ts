import {selectProfile} from '../slices/sessionSlice';
import type {StartListening} from '../types';

export function startCrashReporterListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectProfile(state) !== selectProfile(previousState),
    effect(_action, {getState, extra}) {
      const profile = selectProfile(getState());
      const identity = profile && {staffId: profile.id, siteId: profile.siteId};
      extra.services.crashReporter.setIdentity(identity);
    },
  });
}
