import {render} from '@testing-library/react-native';

import {App} from '../../App';
import {createFakeServices} from '../../test/fakes';
import {renderApp} from '../../test/renderApp';
import {flushUpdates, startStore} from '../../test/startStore';
import {createStore} from '../store/createStore';
import {navigationRef} from './navigationRef';

const PRESS = {action: 'open', subject: {subjectType: 'incident', subjectId: 'leak'}} as const;

it('opens the subject of a press that arrives before the stored session has loaded', async () => {
  const {services} = await startStore();
  const restartedStore = createStore(services);

  services.pushService.pressNotification(PRESS);
  render(<App services={services} store={restartedStore} />);
  await flushUpdates();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'IncidentDetail',
    params: {incidentId: 'leak'},
  });
});

it('discards a press from before the sign-in', async () => {
  const services = createFakeServices();
  services.pushService.onNotificationPress = callback => callback(PRESS);

  await renderApp({services});

  expect(navigationRef.getCurrentRoute()?.name).toBe('Visits');
});
