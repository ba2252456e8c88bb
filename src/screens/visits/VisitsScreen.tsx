import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import {ChipGroup} from '../../components/common/ChipGroup';
import {EmptyState} from '../../components/common/EmptyState';
import {IconButton} from '../../components/common/IconButton';
import {ListToolbar} from '../../components/common/ListToolbar';
import {buildSection, RowList} from '../../components/common/RowList';
import {SearchInput} from '../../components/common/SearchInput';
import {ParkingLink} from '../../components/parking/ParkingLink';
import {MovementSheet, type MovementPrompt} from '../../components/visits/MovementSheet';
import {VisitCard} from '../../components/visits/VisitCard';
import {useVisitList} from '../../hooks/useVisitList';
import {VISIT_SECTIONS} from '../../utils/visitSections';

const STATE_FILTERS = ['all', 'expected', 'inside', 'left'] as const;
type StateFilter = (typeof STATE_FILTERS)[number];

function filterByState(visits: Visit[], stateFilter: StateFilter): Visit[] {
  return visits.filter(visit => stateFilter === 'all' || visit.state === stateFilter);
}

export function VisitsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [stateFilter, setStateFilter] = useState<StateFilter>('all');
  const [movementPrompt, setMovementPrompt] = useState<MovementPrompt | null>(null);
  const {visitsBySection, status} = useVisitList(search);

  const allVisits = Object.values(visitsBySection).flat();
  const filterOptions = STATE_FILTERS.map(value => ({
    value,
    label: t(`visits.filters.${value}`),
    count: value === 'all' ? undefined : filterByState(allVisits, value).length,
  }));
  const items = VISIT_SECTIONS.flatMap(section =>
    buildSection(
      t(`visits.sections.${section}`),
      filterByState(visitsBySection[section], stateFilter),
    ),
  );
  const emptyReason = search === '' && stateFilter === 'all' ? 'none' : 'noMatch';

  const renderVisit = useCallback(
    (visit: Visit) => <VisitCard visit={visit} onQuickAction={setMovementPrompt} />,
    [],
  );

  function openNewVisit(): void {
    navigation.navigate('NewVisit');
  }

  // A sheet's request can complete after the user has closed it and opened another.
  function closeMovementSheet(prompt: MovementPrompt): void {
    setMovementPrompt(openPrompt => (openPrompt === prompt ? null : openPrompt));
  }

  return (
    <>
      <ListToolbar
        searchInput={
          <SearchInput placeholder={t('visits.search')} value={search} onChangeText={setSearch} />
        }
        filters={
          <ChipGroup
            isScrollable
            options={filterOptions}
            selectedValue={stateFilter}
            onSelect={setStateFilter}
          />
        }>
        <IconButton
          variant="tinted"
          icon="qrcode-scan"
          label={t('pass.title')}
          onPress={() => navigation.navigate('ScanPass')}
        />
        <IconButton variant="primary" icon="plus" label={t('visits.new')} onPress={openNewVisit} />
      </ListToolbar>
      <RowList
        header={search === '' ? <ParkingLink /> : undefined}
        items={items}
        renderRow={renderVisit}
        status={status}
        emptyState={
          <EmptyState
            icon={emptyReason === 'none' ? 'account-multiple-outline' : 'account-search-outline'}
            title={t(`visits.empty.${emptyReason}.title`)}
            message={t(`visits.empty.${emptyReason}.message`)}
            action={{label: t('visits.empty.action'), onPress: openNewVisit}}
          />
        }
      />
      {movementPrompt && (
        <MovementSheet {...movementPrompt} onClose={() => closeMovementSheet(movementPrompt)} />
      )}
    </>
  );
}
