import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '../../api/errors';
import {Notice} from '../../components/common/Notice';
import {Screen} from '../../components/common/Screen';
import {
  HandOverWriteForm,
  PackageWriteForm,
  VisitWriteForm,
} from '../../components/offline/WriteForms';
import {useScreenExit} from '../../hooks/useScreenExit';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {resubmitWrite} from '../../store/queue/changeEntry';
import {selectEntry} from '../../store/queue/selectors';
import type {Write} from '../../store/queue/types';
import type {ScreenProps} from '../../types/routes';

export function EditPendingWriteScreen({route}: ScreenProps<'EditPendingWrite'>): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const dispatch = useAppDispatch();
  const {sequence} = route.params;
  const entry = useAppSelector(state => selectEntry(state, sequence));
  // A snapshot, so the typed values stay on screen if the entry is replayed in the meantime.
  const [write] = useState(entry?.write);

  async function saveWrite(editedWrite: Write): Promise<ApiError | undefined> {
    const error = await dispatch(resubmitWrite(sequence, editedWrite));
    if (!error) {
      closeScreen();
    }
    return error;
  }

  switch (write?.kind) {
    case 'createVisit':
      return <VisitWriteForm write={write} onSave={saveWrite} />;
    case 'createPackage':
      return <PackageWriteForm write={write} onSave={saveWrite} />;
    case 'handOverPackage':
      return <HandOverWriteForm write={write} onSave={saveWrite} />;
    default:
      return (
        <Screen title={t('offline.edit')}>
          <Notice tone="info" message={t('errors.already_sent')} />
        </Screen>
      );
  }
}
