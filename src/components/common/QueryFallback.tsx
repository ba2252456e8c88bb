import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '../../utils/errorMessages';
import {EmptyState} from './EmptyState';

const SKELETON_OPACITIES = [1, 0.8, 0.55, 0.3];

interface QueryFallbackProps {
  error?: {code?: string};
  onRetry(): unknown;
}

/** Stands in for data that is not loaded: a skeleton, or the error with Retry. */
export function QueryFallback({error, onRetry}: QueryFallbackProps): ReactElement {
  const {t} = useTranslation();
  if (error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {SKELETON_OPACITIES.map(opacity => (
        <View key={opacity} style={{opacity}} className="flex-row gap-3 rounded-card bg-input p-4">
          <View className="h-10 w-10 rounded-full bg-input-border" />
          <View className="flex-1 justify-center gap-2">
            <View className="h-3.5 w-3/4 rounded bg-input-border" />
            <View className="h-3 w-1/2 rounded bg-input-border" />
          </View>
        </View>
      ))}
    </View>
  );
}
