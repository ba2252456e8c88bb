import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
}

export function FieldFrame({label, error, children}: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
