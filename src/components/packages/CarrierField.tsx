import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {selectRecentCarriers} from '../../store/collections/packages';
import {useAppSelector} from '../../store/hooks';
import {MAX_LENGTHS} from '../../utils/packageForm';
import {ChipGroup} from '../common/ChipGroup';
import {FieldFrame} from '../common/FieldFrame';
import {Input} from '../common/Input';

/** Sets the Formik field `carrier` from a recent carrier's chip or from free text. */
export function CarrierField(): ReactElement {
  const {t} = useTranslation();
  const [{value}, {error}, {setValue}] = useField<string>('carrier');
  const carriers = useAppSelector(selectRecentCarriers);

  function selectCarrier(carrier: string): void {
    // Uncovers the photo field, which is usually next.
    Keyboard.dismiss();
    setValue(carrier);
  }

  return (
    <FieldFrame label={t('packageForm.carrier')} error={error}>
      {carriers.length > 0 && (
        <ChipGroup
          options={carriers.map(carrier => ({value: carrier, label: carrier}))}
          selectedValue={value}
          onSelect={selectCarrier}
        />
      )}
      <Input
        aria-label={t('packageForm.carrier')}
        placeholder={t('packageForm.carrierExample')}
        value={value}
        onChangeText={text => setValue(text)}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.carrier}
        returnKeyType="done"
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}
