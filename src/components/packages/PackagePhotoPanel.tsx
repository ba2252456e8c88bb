import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {Package} from '../../api/generated';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {submitPhoto} from '../../store/queue/packageWrites';
import {selectQueuedPhotoNames} from '../../store/queue/selectors';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {showErrorToast} from '../../utils/toast';
import {IconText} from '../common/IconText';
import {AddPhotoButton} from './AddPhotoButton';
import {PackagePhoto} from './PackagePhoto';
import {PhotoModal} from './PhotoModal';

/** The package's photo, which a tap enlarges, or the button that adds one. */
export function PackagePhotoPanel({parcel}: {parcel: Package}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasQueuedPhoto = useAppSelector(state => parcel.id in selectQueuedPhotoNames(state));
  const [isEnlarged, setIsEnlarged] = useState(false);

  async function addPhoto(uri: string): Promise<void> {
    const {error} = await dispatch(submitPhoto(parcel, uri));
    if (error) {
      showErrorToast(error);
    }
  }

  if (parcel.photoUrl === null && !hasQueuedPhoto) {
    return parcel.state === 'received' ? <AddPhotoButton onCapture={addPhoto} /> : null;
  }

  const photo = (
    <View className="flex-1 items-center justify-center">
      <PackagePhoto
        packageId={parcel.id}
        path={parcel.photoUrl}
        aria-label={t('packagePhoto.label')}
        resizeMode="contain"
        className="absolute h-full w-full"
        fallback={
          <IconText
            icon="image-outline"
            text={t(isOffline ? 'errors.offline' : 'packagePhoto.label')}
          />
        }
      />
    </View>
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('packagePhoto.enlarge')}
        onPress={() => setIsEnlarged(true)}
        className="aspect-[4/3] overflow-hidden rounded-card bg-tint-20 active:opacity-70">
        {photo}
      </Pressable>
      {isEnlarged && (
        <PhotoModal title={t('packagePhoto.label')} onClose={() => setIsEnlarged(false)}>
          {photo}
        </PhotoModal>
      )}
    </>
  );
}
