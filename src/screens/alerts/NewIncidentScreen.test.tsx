import {screen} from '@testing-library/react-native';

import {buildIncident} from '../../../test/factories/alerts';
import {buildErrorReply} from '../../../test/InMemoryServer';
import {fillField, openScreen, pressButton, renderApp} from '../../../test/renderApp';
import {disconnectServer} from '../../../test/startStore';

async function renderForm(title: string) {
  const app = await renderApp();
  await openScreen('NewIncident');
  await fillField('What happened', title);
  return app;
}

it('requires a title that is not blank', async () => {
  await renderForm('  ');

  await pressButton('Send report');

  expect(screen.getByText('Say what happened.')).toBeOnTheScreen();
});

it('opens the reported incident', async () => {
  const {server} = await renderForm('Water leak');
  server.setReply('POST /incidents', ({body}) => {
    const incident = buildIncident({kind: 'manual', ...body});
    server.rowsByResource.incidents = [incident];
    return {status: 201, body: incident};
  });

  await pressButton('Send report');

  expect(screen.getByRole('heading', {name: 'Water leak'})).toBeOnTheScreen();
});

it('repeats the id in a second attempt', async () => {
  const {server} = await renderForm('Water leak');
  server.setReply('POST /incidents', buildErrorReply(500, 'server_error'));

  await pressButton('Send report');
  await pressButton('Send report');

  const [firstBody, secondBody] = server.listBodies('POST /incidents');
  expect(secondBody).toMatchObject({id: firstBody?.id});
});

it('sends a report that was edited after a failed attempt with a new id', async () => {
  const {server} = await renderForm('Water leak');
  server.setReply('POST /incidents', buildErrorReply(500, 'server_error'));
  await pressButton('Send report');

  await fillField('What happened', 'Gas leak');
  await pressButton('Send report');

  const [firstBody, secondBody] = server.listBodies('POST /incidents');
  expect(secondBody).toMatchObject({title: 'Gas leak'});
  expect(secondBody?.id).not.toBe(firstBody?.id);
});

it('keeps the report when it cannot be sent', async () => {
  await disconnectServer(await renderForm('Water leak'));

  await pressButton('Send report');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Water leak')).toBeOnTheScreen();
});
