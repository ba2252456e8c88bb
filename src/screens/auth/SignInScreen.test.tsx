import {fireEvent, screen} from '@testing-library/react-native';

import {buildProfile, buildSite} from '../../../test/factories';
import {buildDelayedReply, buildErrorReply} from '../../../test/InMemoryServer';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';
import {acceptSignIn, flushUpdates} from '../../../test/startStore';

async function submitCredentials() {
  await fillField('Email', 'camila@example.com');
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

it('opens Home after sign-in', async () => {
  const {server} = await renderApp({profile: null});
  acceptSignIn(server, buildProfile());

  await submitCredentials();

  expect(screen.getByRole('heading', {name: 'Alameda Towers'})).toBeOnTheScreen();
});

it.each([
  ['Wrong email or password.', buildErrorReply(401, 'invalid_credentials')],
  ['This account is disabled. Ask your administrator.', buildErrorReply(403, 'account_disabled')],
  ['The server cannot be reached. Check the connection.', 'unreachable' as const],
])('shows "%s"', async (expectedMessage, reply) => {
  const {server} = await renderApp({profile: null});
  server.setReply('POST /auth/login', reply);

  await submitCredentials();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('ignores the keyboard’s Go key during a sign-in', async () => {
  const {server} = await renderApp({profile: null});
  server.setReply('POST /auth/login', buildDelayedReply('timeout', 1000));
  await submitCredentials();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await flushUpdates();

  expect(server.listBodies('POST /auth/login')).toHaveLength(1);
});

it('locks the server address during a sign-in', async () => {
  const {server} = await renderApp({profile: null});
  server.setReply('POST /auth/login', buildDelayedReply('timeout', 1000));

  await submitCredentials();

  expect(screen.getByRole('button', {name: 'desk.test · Change'})).toBeDisabled();
});

it('refuses an HTTP server address in a release build', async () => {
  await renderApp({profile: null});

  await pressButton('desk.test · Change');
  await fillField('Server address', 'http://desk.example.com');
  await pressButton('Save');

  expect(screen.getByText('The address must start with https://.')).toBeOnTheScreen();
});

it('requests a password reset for the typed email', async () => {
  const {server} = await renderApp({profile: null});
  await fillField('Email', 'camila@example.com');

  await pressButton('Forgot your password?');
  await pressButton('Send link');

  expect(server.listBodies('POST /auth/password-reset')).toEqual([{email: 'camila@example.com'}]);
});

it('shows Not configured to a user without a site', async () => {
  await renderApp({profile: buildProfile({siteId: null, site: null})});

  expect(screen.getByRole('heading', {name: 'Not configured'})).toBeOnTheScreen();
});

it('opens Home when Retry finds the site configured', async () => {
  const {server} = await renderApp({profile: buildProfile({site: buildSite({configured: false})})});
  server.setReply('GET /auth/profile', {body: buildProfile()});

  await pressButton('Retry');

  expect(screen.getByRole('heading', {name: 'Alameda Towers'})).toBeOnTheScreen();
});
