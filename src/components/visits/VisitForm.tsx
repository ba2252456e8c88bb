import {FormikProvider, useFormik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View, type ScrollView} from 'react-native';

import {isOverridableConflict, type ApiError} from '../../api/errors';
import {useClock} from '../../hooks/useClock';
import {getErrorMessage, getFieldErrors} from '../../utils/errorMessages';
import {buildVisitSchema, normalizeVisitForm, type VisitFormValues} from '../../utils/visitForm';
import {Button} from '../common/Button';
import {DiscardGuard} from '../common/DiscardGuard';
import {Notice} from '../common/Notice';
import {Screen} from '../common/Screen';
import {ConflictSheet, type ConflictOverride} from './ConflictSheet';
import {OptionalVisitFields} from './OptionalVisitFields';
import {TimeAndParkingFields} from './TimeAndParkingFields';
import {VisitorFields} from './VisitorFields';

export interface SaveOptions extends ConflictOverride {
  marksEntry: boolean;
}

export type SaveError = Partial<ApiError> | undefined;

interface VisitFormProps {
  title: string;
  initialValues: VisitFormValues;
  canMarkEntry: boolean;
  canReschedule: boolean;
  /** Saves and leaves the screen, or resolves to the error. */
  onSave(values: VisitFormValues, options: SaveOptions): Promise<SaveError>;
}

export function VisitForm({
  title,
  initialValues,
  canMarkEntry,
  canReschedule,
  onSave,
}: VisitFormProps): ReactElement {
  const {t} = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const saveOptions = useRef<SaveOptions>({marksEntry: false});
  const [saveError, setSaveError] = useState<SaveError>();

  const form = useFormik({
    initialValues,
    validationSchema: buildVisitSchema(t),
    async onSubmit(values, {resetForm, setErrors}) {
      const error = await onSave(normalizeVisitForm(values), saveOptions.current);
      setSaveError(error);
      if (error) {
        setErrors(getFieldErrors(error));
      } else {
        resetForm({values});
      }
    },
  });
  const hasStarted = useClock(nowMs => Date.parse(form.values.startAt) <= nowMs);
  const offersEntry = canMarkEntry && hasStarted;

  async function submitForm(options: SaveOptions): Promise<void> {
    Keyboard.dismiss();
    saveOptions.current = options;
    const errors = await form.validateForm();
    if (errors.visitorName || errors.unitId) {
      scrollView.current?.scrollTo({y: 0});
    }
    await form.submitForm();
  }

  const footer = (
    <>
      {saveError && !isOverridableConflict(saveError) && (
        <Notice tone="danger" message={getErrorMessage(saveError)}>
          {!saveError.fields && (
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => submitForm(saveOptions.current)}
            />
          )}
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant={offersEntry ? 'outline' : 'primary'}
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={() => submitForm({marksEntry: false})}
        />
        {offersEntry && (
          <Button
            className="max-w-full grow"
            label={t('visitForm.saveAndEnter')}
            isDisabled={form.isSubmitting}
            onPress={() => submitForm({marksEntry: true})}
          />
        )}
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={title} footer={footer} scrollRef={scrollView}>
        <VisitorFields />
        {canReschedule && <TimeAndParkingFields />}
        <OptionalVisitFields />
      </Screen>
      <ConflictSheet
        conflict={saveError}
        times={form.values}
        onOverride={override => submitForm({...saveOptions.current, ...override})}
        onClose={() => setSaveError(undefined)}
      />
      <DiscardGuard />
    </FormikProvider>
  );
}
