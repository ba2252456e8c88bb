import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApiError} from '../../api/errors';
import {units} from '../../store/collections/units';
import {useAppSelector} from '../../store/hooks';
import {buildUnsentPackage} from '../../store/queue/applyPackageWrites';
import type {CreatePackageWrite, CreateVisitWrite, HandOverWrite} from '../../store/queue/types';
import {buildHandOverSchema, normalizePackageFields} from '../../utils/packageForm';
import {normalizeLine} from '../../utils/text';
import {showErrorToast} from '../../utils/toast';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {DiscardGuard} from '../common/DiscardGuard';
import {Screen} from '../common/Screen';
import {PackageForm} from '../packages/PackageForm';
import {ReceiverField} from '../packages/ReceiverField';
import {VisitForm} from '../visits/VisitForm';

/** Each form keeps the id, time and `recordedBy` of `write`. */
interface WriteFormProps<Write> {
  write: Write;
  onSave(editedWrite: Write): Promise<ApiError | undefined>;
}

export function VisitWriteForm({write, onSave}: WriteFormProps<CreateVisitWrite>): ReactElement {
  const {t} = useTranslation();
  const {body} = write;
  return (
    <VisitForm
      title={t('visits.edit')}
      initialValues={{
        visitorName: body.visitorName,
        document: body.document ?? '',
        unitId: body.unitId,
        reason: body.reason ?? '',
        startAt: body.startAt,
        endAt: body.endAt,
        needsParking: body.needsParking ?? false,
        plate: body.plate ?? '',
      }}
      canMarkEntry={false}
      canReschedule
      onSave={(values, {acceptedParkingIssue = body.acceptedParkingIssue}) =>
        onSave({
          ...write,
          subjectName: values.visitorName,
          body: {
            ...body,
            ...values,
            acceptedParkingIssue: values.needsParking ? acceptedParkingIssue : undefined,
          },
        })
      }
    />
  );
}

export function PackageWriteForm({
  write,
  onSave,
}: WriteFormProps<CreatePackageWrite>): ReactElement {
  const unitsById = useAppSelector(units.selectRowsById);
  return (
    <PackageForm
      packageId={write.subjectId}
      initialValues={{...normalizePackageFields(buildUnsentPackage(write)), photoUri: null}}
      isNew={false}
      onSave={values =>
        onSave({
          ...write,
          subjectName: unitsById[values.unitId]?.label ?? write.subjectName,
          body: {...write.body, ...normalizePackageFields(values)},
        })
      }
    />
  );
}

export function HandOverWriteForm({write, onSave}: WriteFormProps<HandOverWrite>): ReactElement {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {receivedBy: write.body.receivedBy},
    validationSchema: buildHandOverSchema(t),
    async onSubmit(values, {resetForm}) {
      const error = await onSave({
        ...write,
        body: {...write.body, receivedBy: normalizeLine(values.receivedBy)},
      });
      if (error) {
        showErrorToast(error);
      } else {
        resetForm({values});
      }
    },
  });
  return (
    <FormikProvider value={form}>
      <Screen
        title={t('offline.editHandOver')}
        footer={<Button label={t('common.save')} onPress={form.submitForm} />}>
        <Card>
          <ReceiverField />
        </Card>
      </Screen>
      <DiscardGuard />
    </FormikProvider>
  );
}
