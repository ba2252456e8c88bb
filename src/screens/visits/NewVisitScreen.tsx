import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {VisitForm, type SaveError, type SaveOptions} from '../../components/visits/VisitForm';
import {useMarkMovement} from '../../hooks/useMarkMovement';
import {useScreenExit} from '../../hooks/useScreenExit';
import {useAppDispatch} from '../../store/hooks';
import {submitNewVisit} from '../../store/queue/visitWrites';
import {getServerTimeMs} from '../../store/sessionThunks';
import type {ScreenProps} from '../../types/routes';
import {buildEmptyVisitForm, type VisitFormValues} from '../../utils/visitForm';
import {fillVisitForm} from '../../utils/visitors';

export function NewVisitScreen({route}: ScreenProps<'NewVisit'>): ReactElement {
  const {t} = useTranslation();
  const {replaceScreen} = useScreenExit();
  const dispatch = useAppDispatch();
  const markMovement = useMarkMovement();
  // Every attempt of this form sends the same id, so a lost response cannot duplicate the visit.
  const [id] = useState(() => generateUuid());
  const unconfirmedAttempts = useRef<VisitFormValues[]>([]);
  const [initialValues] = useState(() => {
    const emptyForm = buildEmptyVisitForm(dispatch(getServerTimeMs()));
    return route.params ? fillVisitForm(emptyForm, route.params.visitor) : emptyForm;
  });

  async function saveVisit(
    values: VisitFormValues,
    {marksEntry, ...override}: SaveOptions,
  ): Promise<SaveError> {
    const {error, mayBeStored} = await dispatch(
      submitNewVisit({id, ...values, ...override}, unconfirmedAttempts.current),
    );
    if (mayBeStored) {
      unconfirmedAttempts.current.push(values);
    }
    if (error) {
      return error;
    }
    if (marksEntry) {
      await markMovement({id, visitorName: values.visitorName}, 'entry');
    }
    replaceScreen('VisitDetail', {visitId: id});
  }

  return (
    <VisitForm
      title={t('visits.new')}
      initialValues={initialValues}
      canMarkEntry
      canReschedule
      onSave={saveVisit}
    />
  );
}
