import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Visit} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {formatDayAndTime, formatTime} from '../../utils/siteTime';
import {Button} from '../common/Button';
import {IconText} from '../common/IconText';
import {ExtendVisitSheet} from './ExtendVisitSheet';

export function VisitSchedule({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  const [isExtending, setIsExtending] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <IconText
        icon="clock-outline"
        text={`${formatDayAndTime(visit.startAt, today)}–${formatTime(visit.endAt, today.timezone)}`}
      />
      {visit.state === 'inside' && (
        <Button
          variant="tinted"
          label={t('visits.extend.action')}
          onPress={() => setIsExtending(true)}
        />
      )}
      {isExtending && <ExtendVisitSheet visit={visit} onClose={() => setIsExtending(false)} />}
    </View>
  );
}
