import {screen} from '@testing-library/react-native';

import {buildParkedVisit, buildVisit} from '../../../test/factories';
import {buildAccessPoint} from '../../../test/factories/access';
import {openScreen, renderApp} from '../../../test/renderApp';
import type {AccessPoint, Visit} from '../../api/generated';

const DEFAULT_DOOR = buildAccessPoint({name: 'Lobby', isDefault: true});
const DEFAULT_BARRIER = buildAccessPoint({name: 'Garage', type: 'barrier', isDefault: true});

async function renderVisit(visit: Visit, accessPoints: AccessPoint[]) {
  await renderApp({rows: {visits: [visit], 'access-points': accessPoints}});
  await openScreen('VisitDetail', {visitId: visit.id});
}

it('offers the default door for a visit without parking', async () => {
  await renderVisit(buildVisit(), [DEFAULT_DOOR, DEFAULT_BARRIER]);

  expect(screen.getByRole('button', {name: 'Open Lobby'})).toBeEnabled();
});

it('offers the default barrier for a visit with parking', async () => {
  await renderVisit(buildParkedVisit(), [DEFAULT_DOOR, DEFAULT_BARRIER]);

  expect(screen.getByRole('button', {name: 'Open Garage'})).toBeEnabled();
});

it('falls back to the default door without a default barrier', async () => {
  await renderVisit(buildParkedVisit(), [DEFAULT_DOOR]);

  expect(screen.getByRole('button', {name: 'Open Lobby'})).toBeEnabled();
});

it('is hidden without a default door', async () => {
  await renderVisit(buildVisit(), [{...DEFAULT_DOOR, isDefault: false}]);

  expect(screen.queryByRole('button', {name: 'Open Lobby'})).toBeNull();
});

it('says that the door is offline', async () => {
  await renderVisit(buildVisit(), [{...DEFAULT_DOOR, online: false}]);

  expect(screen.getByRole('button', {name: 'Lobby is offline'})).toBeDisabled();
});
