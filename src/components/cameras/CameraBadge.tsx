import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {Badge} from '../common/Badge';

/** A badge in the top left corner of a camera's picture. */
export function CameraBadge(badgeProps: ComponentProps<typeof Badge>): ReactElement {
  return (
    <View className="absolute left-1.5 right-1.5 top-1.5 items-start">
      <Badge {...badgeProps} />
    </View>
  );
}
