import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {MAX_DOCUMENT_LENGTH} from '../../utils/visitForm';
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
        maxLength={MAX_DOCUMENT_LENGTH}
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
