import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Alert} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {selectTimezone} from '../../store/slices/sessionSlice';
import {describeAlert, getAlertRoute} from '../../utils/alerts';
import {formatTime} from '../../utils/siteTime';
import {TintedRow} from '../common/TintedRow';

interface AlertRowProps {
  alert: Alert;
  isUnread: boolean;
}

export const AlertRow = memo(({alert, isUnread}: AlertRowProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const timezone = useAppSelector(selectTimezone);
  return (
    <TintedRow
      {...describeAlert(alert)}
      time={formatTime(alert.at, timezone)}
      isHighlighted={isUnread}
      onPress={() => navigation.navigate(...getAlertRoute(alert))}>
      {isUnread && (
        <View
          role="img"
          aria-label={t('alerts.unread')}
          className="h-2.5 w-2.5 rounded-full bg-accent"
        />
      )}
    </TintedRow>
  );
});
