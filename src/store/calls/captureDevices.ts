import type {CaptureDevice} from '../../services/CallMedia';
import {deviceChecked} from '../slices/callSlice';
import type {AppThunk} from '../types';
import type {IncomingCall} from './types';

/** The phone sends video only to an intercom that has a display. */
export function getCaptureDevices(call: IncomingCall): CaptureDevice[] {
  return call.hasDisplay ? ['microphone', 'camera'] : ['microphone'];
}

/** Updates the availability of the devices that `call` needs, without a permission prompt. */
export function checkCaptureDevices(call: IncomingCall): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    for (const device of getCaptureDevices(call)) {
      const status = await services.mediaPermissions.checkPermission(device);
      // `denied` is also the status before the first prompt, so the last known availability stays.
      if (status !== 'denied') {
        dispatch(deviceChecked({device, isAvailable: status === 'granted'}));
      }
    }
  };
}
