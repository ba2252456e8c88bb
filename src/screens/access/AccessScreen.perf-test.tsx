import {measureRenders} from 'reassure';

import {App} from '../../../App';
import {buildAccessEvent, buildAccessPoint} from '../../../test/factories/access';
import {openScreen} from '../../../test/renderApp';
import {advanceTime, flushUpdates, startStore, type TestApp} from '../../../test/startStore';
import * as tintedRowModule from '../../components/common/TintedRow';

const renderRowSpy = jest.spyOn(tintedRowModule, 'TintedRow');

/** Measures `update` on a history of 50 events. Returns the title of each row that it rendered. */
async function measureHistoryUpdate(update: (app: TestApp) => Promise<unknown>) {
  const events = Array.from({length: 50}, () => buildAccessEvent());
  const app = await startStore({
    rows: {'access-points': [buildAccessPoint()], 'access-events': events},
  });
  await measureRenders(<App services={app.services} store={app.store} />, {
    runs: 3,
    async scenario() {
      await flushUpdates();
      await openScreen('Home', {screen: 'Access'});
      // FlashList mounts its off-screen rows in later frames.
      await advanceTime(1_000);
      renderRowSpy.mockClear();
      await update(app);
      await flushUpdates();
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
