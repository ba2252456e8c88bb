import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateVisitMutation} from '../../api/generated';
import {VisitForm, type SaveError, type SaveOptions} from '../../components/visits/VisitForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../types/routes';
import {pickChangedValues} from '../../utils/objects';
import {normalizeVisitForm, type VisitFormValues} from '../../utils/visitForm';
import {isVisitClosed} from '../../utils/visitState';

export function EditVisitScreen({route}: ScreenProps<'EditVisit'>): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const [updateVisit] = useUpdateVisitMutation();
  const {visit} = route.params;
  const initialValues = normalizeVisitForm(visit);

  async function saveVisit(
    values: VisitFormValues,
    {acceptedParkingIssue, denyListOverrideNote}: SaveOptions,
  ): Promise<SaveError> {
    // Sending only the changed fields keeps what another phone edited in the meantime.
    const changes = pickChangedValues(initialValues, values);
    const {error} = await updateVisit({
      id: visit.id,
      patchedVisitFieldsRequest: {...changes, acceptedParkingIssue, denyListOverrideNote},
    });
    if (error) {
      return error;
    }
    closeScreen();
  }

  return (
    <VisitForm
      title={t('visits.edit')}
      initialValues={initialValues}
      canMarkEntry={false}
      canReschedule={!isVisitClosed(visit)}
      onSave={saveVisit}
    />
  );
}
