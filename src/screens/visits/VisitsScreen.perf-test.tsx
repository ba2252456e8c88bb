import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {buildVisit} from '../../../test/factories';
import {fillField, renderApp} from '../../../test/renderApp';
import {advanceTime, flushUpdates} from '../../../test/startStore';
import {VisitStateBadge} from '../../components/visits/VisitStateBadge';

// Each render of a VisitCard renders one badge, so the badge's calls list the rendered cards.
jest.mock('../../components/visits/VisitStateBadge', () => ({
  VisitStateBadge: jest.fn(() => null),
}));

/** The height that FlashList's Jest setup reports for every row. */
const ROW_HEIGHT = 100;

const visits = Array.from({length: 2000}, (_, index) =>
  buildVisit({id: `visit-${index}`, visitorName: `Visitor ${index}`}),
);

function takeRenderedIds() {
  const ids = jest.mocked(VisitStateBadge).mock.calls.map(([{visit}]) => visit.id);
  jest.mocked(VisitStateBadge).mockClear();
  return ids;
}

async function scrollToRow(index: number) {
  const list = screen.UNSAFE_getAllByType(ScrollView).find(view => !view.props.horizontal);
  fireEvent.scroll(list!, {nativeEvent: {contentOffset: {x: 0, y: index * ROW_HEIGHT}}});
  await advanceTime(1000);
}

async function renderLongList() {
  const app = await renderApp({rows: {visits}});
  await advanceTime(1000);
  takeRenderedIds();
  return app;
}

it('re-renders no card for a keystroke that keeps the results', async () => {
  await renderLongList();

  await fillField('Name or plate', 'v');

  expect(takeRenderedIds()).toEqual([]);
});

it('renders only the match of a search', async () => {
  await renderLongList();

  await fillField('Name or plate', '1999');

  expect(takeRenderedIds()).toEqual(['visit-1999']);
});

it('renders only the cards that scroll into range', async () => {
  await renderLongList();
  await scrollToRow(5);
  takeRenderedIds();

  await scrollToRow(8);

  expect(takeRenderedIds()).toHaveLength(3);
});

it('re-renders one card for a socket event', async () => {
  const {socket} = await renderLongList();

  await socket.receiveEvent('visit_updated', {...visits[2], reason: 'Dinner'});
  await flushUpdates();

  expect(takeRenderedIds()).toEqual(['visit-2']);
});
