import {setAppState} from '../../test/appState';
import {openScreen, renderApp} from '../../test/renderApp';
import {advanceTime} from '../../test/startStore';

describe.each([
  {list: 'collection', route: 'GET /access-points'},
  {list: 'feed', route: 'GET /access-events'},
])('the $list of the focused screen', ({route}) => {
  async function openAccessTab() {
    const {server} = await renderApp();
    await openScreen('Home', {screen: 'Access'});
    server.clearRequests();
    return server;
  }

  it('is refetched after 30 s', async () => {
    const server = await openAccessTab();

    await advanceTime(30_000);

    expect(server.listBodies(route)).toHaveLength(1);
  });

  it('is not refetched in the background', async () => {
    const server = await openAccessTab();
    await setAppState('background');

    await advanceTime(30_000);

    expect(server.listBodies(route)).toHaveLength(0);
  });
});
