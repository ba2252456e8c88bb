import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useServices} from '../../providers/ServicesProvider';
import {getCaptureDevices} from '../../store/calls/captureDevices';
import type {IncomingCall} from '../../store/calls/types';
import {useAppSelector} from '../../store/hooks';
import {selectDeviceAvailability} from '../../store/slices/callSlice';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

/** Names the devices that `call` needs and cannot use, and links to the system settings. */
export function PermissionBanner({call}: {call: IncomingCall}): ReactElement | null {
  const {t} = useTranslation();
  const {mediaPermissions} = useServices();
  const availability = useAppSelector(selectDeviceAvailability);
  const [device, secondDevice] = getCaptureDevices(call).filter(name => !availability[name]);
  if (!device) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => mediaPermissions.openSystemSettings()}
      className="flex-row items-center gap-2.5 rounded-button bg-warning-fill px-3 py-2 active:opacity-70">
      <Icon name={device === 'camera' ? 'video-off' : 'microphone-off'} size={20} color="warning" />
      <View className="flex-1">
        <AppText variant="detail" color="warning" maxFontSizeMultiplier={1.3}>
          {t(`calls.unavailable.${secondDevice ? 'both' : device}`)}
        </AppText>
        <AppText variant="label" color="warning" className="underline" maxFontSizeMultiplier={1.3}>
          {t('common.openSystemSettings')}
        </AppText>
      </View>
    </Pressable>
  );
}
