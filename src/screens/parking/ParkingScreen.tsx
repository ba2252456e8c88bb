import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../components/common/EmptyState';
import {OfflineNotice} from '../../components/common/OfflineNotice';
import {RowList} from '../../components/common/RowList';
import {Screen} from '../../components/common/Screen';
import {StatTile} from '../../components/common/StatTile';
import {SPACE_STATE_APPEARANCES, SpaceCard} from '../../components/parking/SpaceCard';
import {useSpaceOccupancies} from '../../hooks/useSpaceOccupancies';
import {SPACE_STATES, type SpaceOccupancy} from '../../utils/spaceOccupancy';

function renderSpace(space: SpaceOccupancy): ReactElement {
  return <SpaceCard space={space} />;
}

export function ParkingScreen(): ReactElement {
  const {t} = useTranslation();
  const {occupancies, status} = useSpaceOccupancies();

  const summary = (
    <View className="gap-2.5 pb-4">
      <OfflineNotice />
      <View className="flex-row flex-wrap gap-2.5">
        {SPACE_STATES.map(state => (
          <StatTile
            key={state}
            {...SPACE_STATE_APPEARANCES[state]}
            label={t(`spaces.total.${state}`)}
            count={occupancies.filter(space => space.state === state).length}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Screen title={t('parking.title')} isScrollable={false}>
      <RowList
        items={occupancies}
        renderRow={renderSpace}
        status={status}
        header={occupancies.length > 0 ? summary : undefined}
        emptyState={
          <EmptyState
            icon="parking"
            title={t('spaces.emptyTitle')}
            message={t('spaces.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
