import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';

import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {PhotoCapture} from './PhotoCapture';

export function AddPhotoButton({onCapture}: {onCapture(uri: string): void}): ReactElement {
  const {t} = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('packagePhoto.add')}
        onPress={openCamera}
        className="min-h-16 flex-row items-center justify-center gap-2 rounded-input border border-dashed border-accent bg-tint-10 p-3 active:opacity-70">
        <Icon name="camera-outline" color="accent" />
        <AppText variant="strong" color="accent" className="shrink">
          {t('packagePhoto.add')}
        </AppText>
      </Pressable>
      {isCameraOpen && (
        <PhotoCapture onCapture={onCapture} onClose={() => setIsCameraOpen(false)} />
      )}
    </>
  );
}
