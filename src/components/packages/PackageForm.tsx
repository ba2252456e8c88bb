import {FormikProvider, useFormik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';

import type {ApiError} from '../../api/errors';
import {getErrorMessage, getFieldErrors} from '../../utils/errorMessages';
import {buildPackageSchema, type PackageFormValues} from '../../utils/packageForm';
import type {TrackingBarcode} from '../../utils/trackingNumber';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {DiscardGuard} from '../common/DiscardGuard';
import {Notice} from '../common/Notice';
import {Screen} from '../common/Screen';
import {UnitField} from '../units/UnitField';
import {CarrierField} from './CarrierField';
import {DuplicatePackageNotice} from './DuplicatePackageNotice';
import {OptionalPackageFields} from './OptionalPackageFields';
import {PhotoField} from './PhotoField';
import {ScanLabelButton} from './ScanLabelButton';

interface PackageFormProps {
  packageId: string;
  initialValues: PackageFormValues;
  /** Adds the photo field and "Save and add another". */
  isNew: boolean;
  /** Saves and leaves the form, or resolves to the error. */
  onSave(values: PackageFormValues, options: {addsAnother: boolean}): Promise<ApiError | undefined>;
}

export function PackageForm({
  packageId,
  initialValues,
  isNew,
  onSave,
}: PackageFormProps): ReactElement {
  const {t} = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const saveOptions = useRef({addsAnother: false});
  const [saveError, setSaveError] = useState<ApiError>();

  const form = useFormik({
    initialValues,
    validationSchema: buildPackageSchema(t),
    async onSubmit(values, {resetForm, setErrors}) {
      const error = await onSave(values, saveOptions.current);
      setSaveError(error);
      if (error) {
        setErrors(getFieldErrors(error));
      } else {
        resetForm({values});
      }
    },
  });

  function submitForm(options: {addsAnother: boolean}): Promise<void> {
    saveOptions.current = options;
    if (form.values.unitId === '') {
      scrollView.current?.scrollTo({y: 0});
    }
    return form.submitForm();
  }

  function applyBarcode({trackingNumber, carrier}: TrackingBarcode): void {
    form.setValues(values => ({...values, trackingNumber, carrier: carrier ?? values.carrier}));
  }

  const footer = (
    <>
      <DuplicatePackageNotice packageId={packageId} />
      {saveError && <Notice tone="danger" message={getErrorMessage(saveError)} />}
      <View className="flex-row flex-wrap gap-2">
        {isNew && (
          <Button
            className="max-w-full grow"
            variant="outline"
            label={t('packageForm.saveAndAdd')}
            isDisabled={form.isSubmitting}
            onPress={() => submitForm({addsAnother: true})}
          />
        )}
        <Button
          className="grow"
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={() => submitForm({addsAnother: false})}
        />
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(isNew ? 'packages.new' : 'packages.edit')}
        headerAction={
          <ScanLabelButton variant="link" label={t('packageForm.scan')} onScan={applyBarcode} />
        }
        footer={footer}
        scrollRef={scrollView}>
        <Card className="gap-3">
          <UnitField autoFocus={isNew} />
          <CarrierField />
          {isNew && <PhotoField />}
        </Card>
        <OptionalPackageFields />
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}
