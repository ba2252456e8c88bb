import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useVisitorSuggestions} from '../../hooks/useVisitorSuggestions';
import {selectIsPreApproved} from '../../store/collections/authorizations';
import {useAppSelector} from '../../store/hooks';
import {joinDetails} from '../../utils/text';
import type {VisitFormValues} from '../../utils/visitForm';
import {fillVisitForm, type KnownVisitor} from '../../utils/visitors';
import type {InputProps} from '../common/Input';
import {TextField} from '../common/TextField';
import {TintedRow} from '../common/TintedRow';

interface SuggestingFieldProps extends InputProps {
  name: 'visitorName' | 'plate';
  label: string;
}

/** A field of the visit form that suggests known visitors while a new visitor is typed. */
export function SuggestingField(fieldProps: SuggestingFieldProps): ReactElement {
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
        <SuggestionRow
          key={visitor.id}
          visitor={visitor}
          startAt={values.startAt}
          onPress={() => acceptSuggestion(visitor)}
        />
      ))}
    </View>
  );
}

interface SuggestionRowProps {
  visitor: KnownVisitor;
  startAt: string;
  onPress(): void;
}

function SuggestionRow({visitor, startAt, onPress}: SuggestionRowProps): ReactElement {
  const {t} = useTranslation();
  const isPreApproved = useAppSelector(state => selectIsPreApproved(state, {...visitor, startAt}));
  return (
    <TintedRow
      icon={isPreApproved ? 'check-decagram-outline' : 'account-clock-outline'}
      tone={isPreApproved ? 'success' : 'accent'}
      title={visitor.visitorName}
      detail={joinDetails(
        isPreApproved && t('visits.preApproved'),
        t('common.unit', {label: visitor.unitLabel}),
        visitor.plateNorm,
      )}
      onPress={onPress}
    />
  );
}
