import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Unit} from '../../api/generated';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SummaryRow} from '../common/SummaryRow';
import {CallResidentButton} from './CallResidentButton';

export function UnitResidents({unit}: {unit: Unit}): ReactElement {
  const {t} = useTranslation();
  const {contactName, residents} = unit;
  const hasSeparateContact =
    contactName !== '' && !residents.some(({name}) => name === contactName);
  if (residents.length === 0 && !hasSeparateContact) {
    return <AppText color="secondary">{t('units.noResidents')}</AppText>;
  }
  return (
    <Card className="gap-3">
      {hasSeparateContact && (
        <SummaryRow icon="account-outline" title={contactName} detail={t('units.mainContact')} />
      )}
      {residents.map(resident => (
        <SummaryRow
          key={resident.id}
          icon="account-outline"
          title={resident.name}
          detail={joinDetails(
            resident.phone || t('units.noPhone'),
            resident.name === contactName && t('units.mainContact'),
          )}>
          {resident.phone !== '' && <CallResidentButton resident={resident} />}
        </SummaryRow>
      ))}
    </Card>
  );
}
