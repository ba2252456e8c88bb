import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {AccessEvent} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {describeAccessEvent} from '../../utils/accessEvents';
import {formatInstant} from '../../utils/siteTime';
import {TintedRow} from '../common/TintedRow';

export const AccessEventRow = memo(({event}: {event: AccessEvent}): ReactElement => {
  // Re-renders this memoized row when the language changes.
  useTranslation();
  const navigation = useNavigation();
  const today = useSiteToday();
  return (
    <TintedRow
      {...describeAccessEvent(event)}
      time={formatInstant(event.at, today)}
      onPress={() => navigation.navigate('AccessEventDetail', {eventId: event.id})}
    />
  );
});
