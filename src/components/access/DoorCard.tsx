import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AccessPoint} from '../../api/generated';
import {BREAKPOINTS, type ColorName} from '../../constants/theme';
import {useSiteToday} from '../../hooks/useClock';
import {useScaledWindowWidth} from '../../hooks/useScaledWindowWidth';
import {useAppSelector} from '../../store/hooks';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {ACCESS_POINT_ICONS} from '../../utils/accessEvents';
import {formatInstant} from '../../utils/siteTime';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {OpenDoorButton} from './OpenDoorButton';

interface DoorProps {
  accessPoint: AccessPoint;
}

export const DoorCard = memo(({accessPoint}: DoorProps): ReactElement => {
  const hasIcon = useScaledWindowWidth() >= BREAKPOINTS.compact;
  return (
    <Card className="flex-row items-center gap-3">
      {hasIcon && <IconCircle icon={ACCESS_POINT_ICONS[accessPoint.type]} />}
      <View accessible className="flex-1">
        <AppText variant="strong">{accessPoint.name}</AppText>
        <DoorStatus accessPoint={accessPoint} />
      </View>
      <OpenDoorButton accessPoint={accessPoint} isCompact />
    </Card>
  );
});

function DoorStatus({accessPoint: {online, offlineSince}}: DoorProps): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const isPhoneOffline = useAppSelector(selectIsOffline);
  if (!online) {
    const text = offlineSince
      ? t('access.status.offlineSince', {time: formatInstant(offlineSince, today)})
      : t('access.status.offline');
    return <StatusLine color="danger-solid" text={text} />;
  }
  if (isPhoneOffline) {
    return <StatusLine color="muted" text={t('access.status.lastKnownOnline')} />;
  }
  return <StatusLine color="success" text={t('access.status.online')} />;
}

function StatusLine({color, text}: {color: ColorName; text: string}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="circle" size={9} color={color} />
      <AppText variant="detail" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
