import {useEffect, useState, type ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';

import {useServices} from '../../providers/ServicesProvider';
import {useAppSelector} from '../../store/hooks';
import {selectQueuedPhotoNames} from '../../store/queue/selectors';
import {selectIsOffline} from '../../store/slices/connectionSlice';
import {ServerImage} from '../common/ServerImage';

interface PhotoProps extends Omit<ImageProps, 'source'> {
  /** Shown without a photo, and while it loads. */
  fallback: ReactElement;
}

interface PackagePhotoProps extends PhotoProps {
  packageId: string;
  /** The package's `photoUrl` or `thumbnailUrl`. */
  path: string | null;
}

/** Shows the package's queued photo, or else the server's. */
export function PackagePhoto({packageId, path, ...photoProps}: PackagePhotoProps): ReactElement {
  const fileName = useAppSelector(state => selectQueuedPhotoNames(state)[packageId]);
  const isOffline = useAppSelector(selectIsOffline);
  if (fileName) {
    return <QueuedPhoto key={fileName} fileName={fileName} {...photoProps} />;
  }
  if (path === null) {
    return photoProps.fallback;
  }
  // The key remounts the image on reconnection, which repeats a failed request.
  return <ServerImage key={String(isOffline)} path={path} {...photoProps} />;
}

export function QueuedPhoto({
  fileName,
  fallback,
  ...imageProps
}: PhotoProps & {fileName: string}): ReactElement {
  const {photoStorage} = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    photoStorage.getPhotoUri(fileName).then(setUri, () => setUri(null));
  }, [fileName, photoStorage]);

  return uri ? <Image source={{uri}} {...imageProps} /> : fallback;
}
