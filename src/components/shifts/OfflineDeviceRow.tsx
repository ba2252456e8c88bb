import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSiteToday} from '../../hooks/useClock';
import type {Device} from '../../store/collections/offlineDevices';
import {ACCESS_POINT_ICONS} from '../../utils/accessEvents';
import {formatInstant} from '../../utils/siteTime';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../common/Icon';
import {TintedRow} from '../common/TintedRow';

const DEVICE_ICONS: Record<Device['type'], IconName> = {
  ...ACCESS_POINT_ICONS,
  camera: 'cctv',
  intercom: 'doorbell-video',
};

export function OfflineDeviceRow({device}: {device: Device}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const {name, type, offlineSince} = device;
  const detail = joinDetails(
    t(`shifts.deviceType.${type}`),
    offlineSince && t('shifts.offlineSince', {time: formatInstant(offlineSince, today)}),
  );
  return <TintedRow icon={DEVICE_ICONS[type]} tone="warning" title={name} detail={detail} />;
}
