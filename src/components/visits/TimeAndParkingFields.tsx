import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {toTimestamp} from '../../utils/siteTime';
import {getDurationMs, type VisitFormValues} from '../../utils/visitForm';
import {Card} from '../common/Card';
import {DateTimeField} from '../common/DateTimeField';
import {Toggle} from '../common/Toggle';
import {SuggestingField} from './SuggestingField';

export function TimeAndParkingFields(): ReactElement {
  const {t} = useTranslation();
  const {values, errors, setValues, setFieldValue} = useFormikContext<VisitFormValues>();

  function moveStartKeepingDuration(startAt: string): void {
    const endAt = toTimestamp(Date.parse(startAt) + getDurationMs(values));
    setValues({...values, startAt, endAt: errors.endAt ? values.endAt : endAt});
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow basis-36">
          <DateTimeField
            label={t('visitForm.from')}
            timestamp={values.startAt}
            error={errors.startAt}
            onChange={moveStartKeepingDuration}
          />
        </View>
        <View className="grow basis-36">
          <DateTimeField
            label={t('visitForm.until')}
            timestamp={values.endAt}
            error={errors.endAt}
            onChange={endAt => setFieldValue('endAt', endAt)}
          />
        </View>
      </View>
      <Toggle
        label={t('visitForm.needsParking')}
        value={values.needsParking}
        onChange={needsParking => setFieldValue('needsParking', needsParking)}
      />
      {values.needsParking && (
        <SuggestingField
          name="plate"
          label={t('visitForm.plate')}
          autoFocus={values.plate === ''}
          autoCapitalize="characters"
          maxLength={20}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
