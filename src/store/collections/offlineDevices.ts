import {createSelector} from '@reduxjs/toolkit';

import type {AccessPoint} from '../../api/generated';
import {selectActiveAccessPoints} from './accessPoints';
import {selectActiveCameras} from './cameras';
import {intercoms} from './intercoms';

export interface Device {
  id: string;
  name: string;
  type: AccessPoint['type'] | 'camera' | 'intercom';
  online: boolean;
  offlineSince?: string | null;
}

export const selectOfflineDevices = createSelector(
  [selectActiveAccessPoints, selectActiveCameras, intercoms.selectRows],
  (accessPointRows, cameraRows, intercomRows) => {
    const devices: Device[] = [
      ...accessPointRows,
      ...cameraRows.map(camera => ({...camera, type: 'camera' as const})),
      ...intercomRows.map(intercom => ({...intercom, type: 'intercom' as const})),
    ];
    return devices.filter(device => !device.online);
  },
);
