import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDevicePermission, type DevicePermission} from '../../hooks/useDevicePermission';
import {useServices} from '../../providers/ServicesProvider';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon, type IconName} from '../common/Icon';
import {SummaryRow} from '../common/SummaryRow';
import {TintedRow} from '../common/TintedRow';

const PERMISSION_ICONS: Record<DevicePermission, IconName> = {
  notifications: 'bell-outline',
  fullScreen: 'cellphone-sound',
  battery: 'battery-heart-outline',
  microphone: 'microphone-outline',
  camera: 'camera-outline',
};

export function PermissionRows(): ReactElement {
  const {ringSettings} = useServices().deviceSettings;
  const permissions: DevicePermission[] = [
    'notifications',
    ...ringSettings,
    'microphone',
    'camera',
  ];
  return (
    <View className="gap-2.5">
      {permissions.map(permission => (
        <PermissionRow key={permission} permission={permission} />
      ))}
    </View>
  );
}

function PermissionRow({permission}: {permission: DevicePermission}): ReactElement {
  const {t} = useTranslation();
  const {isGranted, requestGrant} = useDevicePermission(permission);
  const icon = PERMISSION_ICONS[permission];
  const name = t(`settings.permissions.${permission}.name`);
  if (isGranted === null) {
    return <TintedRow icon={icon} title={name} detail={t('common.loading')} />;
  }
  if (isGranted) {
    return (
      <TintedRow icon={icon} title={name} detail={t('settings.permissions.allowed')}>
        <Icon name="check-circle" color="success" />
      </TintedRow>
    );
  }
  return (
    <View className="gap-2 rounded-button bg-tint-10 p-3">
      <SummaryRow
        icon={icon}
        tone="warning"
        title={name}
        detail={t('settings.permissions.notAllowed')}>
        <Icon name="alert-circle" color="warning" />
      </SummaryRow>
      <AppText variant="detail" color="foreground">
        {t(`settings.permissions.${permission}.warning`)}
      </AppText>
      <Button
        variant="outline"
        label={t('settings.permissions.allow')}
        accessibilityLabel={t('settings.permissions.allowNamed', {name})}
        onPress={requestGrant}
      />
    </View>
  );
}
