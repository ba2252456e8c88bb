import {View} from 'react-native';

import type {CallVideoProps} from '../../src/services/CallVideo';

export function FakeCallVideo({videoUrl}: CallVideoProps) {
  return <View testID={videoUrl} />;
}
