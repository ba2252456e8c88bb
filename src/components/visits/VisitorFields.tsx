import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {Card} from '../common/Card';
import {TextField} from '../common/TextField';
import {UnitField} from '../units/UnitField';

export function VisitorFields({autoFocus}: {autoFocus: boolean}): ReactElement {
  const {t} = useTranslation();
  const unitInput = useRef<TextInput>(null);
  return (
    <Card className="gap-3">
      <TextField
        name="visitorName"
        label={t('visitForm.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={120}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => unitInput.current?.focus()}
      />
      <UnitField ref={unitInput} />
    </Card>
  );
}
