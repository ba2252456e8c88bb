import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Package} from '../../api/generated';
import {Icon} from '../common/Icon';
import {PackagePhoto} from './PackagePhoto';

export function PackageThumbnail({parcel}: {parcel: Package}): ReactElement {
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center overflow-hidden rounded-button bg-tint-20">
      <PackagePhoto
        packageId={parcel.id}
        path={parcel.thumbnailUrl}
        className="h-full w-full"
        fallback={<Icon name="package-variant-closed" size={28} color="accent" />}
      />
    </View>
  );
}
