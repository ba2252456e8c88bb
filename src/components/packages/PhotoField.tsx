import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {AddPhotoButton} from './AddPhotoButton';
import {PhotoCapture} from './PhotoCapture';

/** Sets the Formik field `photoUri`. */
export function PhotoField(): ReactElement {
  const {t} = useTranslation();
  const [{value: uri}, , {setValue}] = useField<string | null>('photoUri');
  const [isRetaking, setIsRetaking] = useState(false);

  if (uri === null) {
    return <AddPhotoButton onCapture={setValue} />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Image
        accessible
        aria-label={t('packagePhoto.label')}
        source={{uri}}
        className="h-16 w-20 rounded-input"
      />
      <Button
        className="flex-1"
        variant="tinted"
        label={t('packagePhoto.retake')}
        onPress={() => setIsRetaking(true)}
      />
      <IconButton
        variant="dangerLink"
        icon="trash-can-outline"
        label={t('packagePhoto.remove')}
        onPress={() => setValue(null)}
      />
      {isRetaking && <PhotoCapture onCapture={setValue} onClose={() => setIsRetaking(false)} />}
    </View>
  );
}
