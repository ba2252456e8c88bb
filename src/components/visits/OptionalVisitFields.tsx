import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {Card} from '../common/Card';
import {TextField} from '../common/TextField';

export function OptionalVisitFields(): ReactElement {
  const {t} = useTranslation();
  const reasonInput = useRef<TextInput>(null);
  return (
    <Card className="gap-3">
      <TextField
        name="document"
        label={t('visitForm.document')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => reasonInput.current?.focus()}
      />
      <TextField
        ref={reasonInput}
        name="reason"
        label={t('visitForm.reason')}
        maxLength={200}
        returnKeyType="done"
      />
    </Card>
  );
}
