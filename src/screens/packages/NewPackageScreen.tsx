import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import type {ApiError} from '../../api/errors';
import {PackageForm} from '../../components/packages/PackageForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {units} from '../../store/collections/units';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {submitNewPackage, submitPhoto} from '../../store/queue/packageWrites';
import {buildEmptyPackageForm, type PackageFormValues} from '../../utils/packageForm';
import {showToast} from '../../utils/toast';

export function NewPackageScreen(): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const dispatch = useAppDispatch();
  const unitsById = useAppSelector(units.selectRowsById);
  // Every attempt of one form sends the same id, so a lost response cannot duplicate the package.
  const [{id, carrier}, setDraft] = useState(() => ({id: generateUuid(), carrier: ''}));

  async function savePackage(
    {photoUri, ...fields}: PackageFormValues,
    {addsAnother}: {addsAnother: boolean},
  ): Promise<ApiError | undefined> {
    const subject = {id, unitLabel: unitsById[fields.unitId]?.label ?? ''};
    const {data: outcome, error} = await dispatch(submitNewPackage(subject, fields));
    if (error) {
      return error;
    }
    const photoResult = photoUri === null ? null : await dispatch(submitPhoto(subject, photoUri));
    if (photoResult?.error) {
      showToast('warning', t('packagePhoto.saveFailed'));
    } else {
      showToast('success', t(`packageForm.${outcome}`, {unit: subject.unitLabel}));
    }

    if (addsAnother) {
      setDraft({id: generateUuid(), carrier: fields.carrier});
    } else {
      closeScreen();
    }
  }

  return (
    <PackageForm
      key={id}
      packageId={id}
      initialValues={buildEmptyPackageForm(carrier)}
      isNew
      onSave={savePackage}
    />
  );
}
