import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {MAX_LENGTHS} from '../../utils/packageForm';
import {MAX_TRACKING_NUMBER_LENGTH} from '../../utils/trackingNumber';
import {Card} from '../common/Card';
import {TextField} from '../common/TextField';

export function OptionalPackageFields(): ReactElement {
  const {t} = useTranslation();
  const descriptionInput = useRef<TextInput>(null);
  const storageLocationInput = useRef<TextInput>(null);
  return (
    <Card className="gap-3">
      <TextField
        name="trackingNumber"
        label={t('packageForm.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TRACKING_NUMBER_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInput.current?.focus()}
      />
      <TextField
        ref={descriptionInput}
        name="description"
        label={t('packageForm.description')}
        placeholder={t('packageForm.descriptionExample')}
        maxLength={MAX_LENGTHS.description}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => storageLocationInput.current?.focus()}
      />
      <TextField
        ref={storageLocationInput}
        name="storageLocation"
        label={t('packageForm.storageLocation')}
        placeholder={t('packageForm.storageLocationExample')}
        maxLength={MAX_LENGTHS.storageLocation}
        returnKeyType="done"
      />
    </Card>
  );
}
