import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useVisitorSuggestions} from '../../hooks/useVisitorSuggestions';
import {joinDetails} from '../../utils/text';
import type {VisitFormValues} from '../../utils/visitForm';
import {fillVisitForm, type KnownVisitor} from '../../utils/visitors';
import type {InputProps} from '../common/Input';
import {TextField} from '../common/TextField';
import {TintedRow} from '../common/TintedRow';
import {PreApprovedBadge} from './PreApprovedBadge';

interface SuggestingFieldProps extends InputProps {
  name: 'visitorName' | 'plate';
  label: string;
}

/** A field of the visit form that suggests known visitors while a new visitor is typed. */
export function SuggestingField(fieldProps: SuggestingFieldProps): ReactElement {
  const {t} = useTranslation();
  const {initialValues, values, setFieldValue, setValues} = useFormikContext<VisitFormValues>();
  const [typedText, setTypedText] = useState('');
  const isVisitorIdentified = values.visitorName !== '' && values.unitId !== '';
  const suggestions = useVisitorSuggestions(
    initialValues.visitorName === '' && !isVisitorIdentified ? typedText : '',
  );

  function changeText(text: string): void {
    setTypedText(text);
    setFieldValue(fieldProps.name, text);
  }

  function acceptSuggestion(visitor: KnownVisitor): void {
    Keyboard.dismiss();
    setTypedText('');
    setValues(fillVisitForm(values, visitor));
  }

  return (
    <View className="gap-2">
      <TextField autoComplete="off" autoCorrect={false} onChangeText={changeText} {...fieldProps} />
      {suggestions.map(visitor => (
        <TintedRow
          key={visitor.id}
          icon="account-clock-outline"
          title={visitor.visitorName}
          detail={joinDetails(t('common.unit', {label: visitor.unitLabel}), visitor.plateNorm)}
          onPress={() => acceptSuggestion(visitor)}>
          <PreApprovedBadge visit={{...visitor, startAt: values.startAt}} />
        </TintedRow>
      ))}
    </View>
  );
}
