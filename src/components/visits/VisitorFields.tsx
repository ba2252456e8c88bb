import {useFormikContext} from 'formik';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {selectIsPreApproved} from '../../store/collections/authorizations';
import {useAppSelector} from '../../store/hooks';
import {parseIdBarcode} from '../../utils/idBarcodes';
import {MAX_NAME_LENGTH, type VisitFormValues} from '../../utils/visitForm';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';
import {ScanButton} from '../scanning/ScanButton';
import {UnitField} from '../units/UnitField';
import {SuggestingField} from './SuggestingField';

export function VisitorFields(): ReactElement {
  const {t} = useTranslation();
  const {initialValues, values, setValues} = useFormikContext<VisitFormValues>();
  const isPreApproved = useAppSelector(state => selectIsPreApproved(state, values));
  const unitInput = useRef<TextInput>(null);

  function fillFromIdBarcode(text: string): boolean {
    const scannedId = parseIdBarcode(text);
    if (scannedId) {
      const visitorName = scannedId.visitorName || values.visitorName;
      setValues({...values, visitorName, document: scannedId.document});
    }
    return scannedId !== null;
  }

  return (
    <Card className="gap-3">
      <SuggestingField
        name="visitorName"
        label={t('visitForm.name')}
        autoFocus={initialValues.visitorName === ''}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => unitInput.current?.focus()}
        trailing={
          <ScanButton
            icon="card-account-details-outline"
            label={t('scanning.id.action')}
            hint={t('scanning.id.hint')}
            onScan={fillFromIdBarcode}
          />
        }
      />
      {isPreApproved && (
        <Notice tone="success" icon="check-decagram-outline" message={t('visitForm.preApproved')} />
      )}
      <UnitField ref={unitInput} />
    </Card>
  );
}
