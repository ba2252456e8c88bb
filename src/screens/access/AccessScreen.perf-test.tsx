import {NavigationContainer} from '@react-navigation/native';
import {cleanupAsync} from '@testing-library/react-native';
import {measureRenders} from 'reassure';

import {buildAccessEvent, buildAccessPoint} from '../../../test/factories/access';
import {advanceTime, flushUpdates, startStore, type TestApp} from '../../../test/startStore';
import * as tintedRowModule from '../../components/common/TintedRow';
import {AppProviders} from '../../providers/AppProviders';
import {AccessScreen} from './AccessScreen';

const renderRowSpy = jest.spyOn(tintedRowModule, 'TintedRow');

/** Measures `update` on a history of 50 events. Returns the title of each row that it rendered. */
async function measureHistoryUpdate(update: (app: TestApp) => Promise<unknown>) {
  const events = Array.from({length: 50}, () => buildAccessEvent());
  const app = await startStore({
    rows: {'access-points': [buildAccessPoint()], 'access-events': events},
  });
  const element = (
    <AppProviders services={app.services} store={app.store}>
      <NavigationContainer>
        <AccessScreen />
      </NavigationContainer>
    </AppProviders>
  );
  await measureRenders(element, {
    runs: 3,
    async scenario() {
      await flushUpdates();
      // FlashList mounts its off-screen rows in later frames.
      await advanceTime(1_000);
      renderRowSpy.mockClear();
      await update(app);
      await flushUpdates();
      // Reassure does not await the unmount, whose act() scope would overlap the next run.
      await cleanupAsync();
    },
  });
  return renderRowSpy.mock.calls.map(([props]) => props.title);
}

it('renders one row for one access event', async () => {
  const renderedTitles = await measureHistoryUpdate(({socket}) =>
    socket.receiveEvent('access_event', buildAccessEvent({kind: 'denied'})),
  );

  expect(renderedTitles).toEqual(['Access denied']);
});

it('renders no row for a poll that returns the same history', async () => {
  const renderedTitles = await measureHistoryUpdate(() => advanceTime(30_000));

  expect(renderedTitles).toEqual([]);
});
