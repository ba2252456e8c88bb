import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '../../api/errors';
import type {Package} from '../../api/generated';
import {selectPendingPackages} from '../../store/collections/packages';
import {units} from '../../store/collections/units';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {submitHandOver} from '../../store/queue/packageWrites';
import {buildHandOverSchema} from '../../utils/packageForm';
import {listResidentNames} from '../../utils/packageList';
import {normalizeLine} from '../../utils/text';
import {showToast} from '../../utils/toast';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {FieldFrame} from '../common/FieldFrame';
import {PackageCheckbox} from './PackageCheckbox';
import {ReceiverField} from './ReceiverField';

interface HandOverSheetProps extends Pick<Package, 'unitId' | 'unitLabel'> {
  onClose(): void;
}

/** Hands over the unit's pending packages, all of them unless the user deselects some. */
export function HandOverSheet({unitId, unitLabel, onClose}: HandOverSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unit = useAppSelector(units.selectRowsById)[unitId];
  const allPackages = useAppSelector(selectPendingPackages);
  // A snapshot, so a package that arrives while the sheet is open is not handed over unseen.
  const [packages, setPackages] = useState(() =>
    allPackages.filter(parcel => parcel.unitId === unitId),
  );
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});
  const [errorsById, setErrorsById] = useState<Record<string, ApiError>>({});
  const selectedPackages = packages.filter(({id}) => !isExcludedById[id]);
  const residentNames = unit ? listResidentNames(unit) : [];

  const form = useFormik({
    initialValues: {receivedBy: ''},
    validationSchema: buildHandOverSchema(t),
    async onSubmit({receivedBy}) {
      const name = normalizeLine(receivedBy);
      const errors = await dispatch(submitHandOver(selectedPackages, name));
      if (Object.keys(errors).length > 0) {
        setErrorsById(errors);
        setPackages(packages.filter(({id}) => errors[id] || isExcludedById[id]));
        return;
      }
      showToast('success', t('packageHandOver.done', {count: selectedPackages.length, name}));
      onClose();
    },
  });
  const isDisabled = form.isSubmitting || selectedPackages.length === 0;

  async function handOverTo(receivedBy: string): Promise<void> {
    await form.setValues({receivedBy});
    await form.submitForm();
  }

  return (
    <BottomSheet
      icon="package-variant-closed-check"
      title={t('packageHandOver.title', {unit: unitLabel})}
      hasUnsavedInput={form.dirty}
      onClose={onClose}>
      {packages.map(parcel => (
        <PackageCheckbox
          key={parcel.id}
          parcel={parcel}
          isChecked={!isExcludedById[parcel.id]}
          error={errorsById[parcel.id]}
          onToggle={() =>
            setIsExcludedById({...isExcludedById, [parcel.id]: !isExcludedById[parcel.id]})
          }
        />
      ))}
      {residentNames.length > 0 && (
        <FieldFrame label={t('packageHandOver.residents')}>
          {residentNames.map(name => (
            <Button
              key={name}
              variant="tinted"
              icon="account-check-outline"
              label={name}
              accessibilityLabel={t('packageHandOver.actionFor', {name})}
              isDisabled={isDisabled}
              onPress={() => handOverTo(name)}
            />
          ))}
        </FieldFrame>
      )}
      <FormikProvider value={form}>
        <ReceiverField
          placeholder={residentNames.length > 0 ? t('packageHandOver.otherReceiver') : undefined}
        />
      </FormikProvider>
      <Button
        label={t('packageHandOver.confirm', {count: selectedPackages.length})}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </BottomSheet>
  );
}
