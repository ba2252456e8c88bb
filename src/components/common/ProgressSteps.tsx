import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ProgressStepsProps {
  steps: {icon: IconName; label: string}[];
  currentIndex: number;
}

export function ProgressSteps({steps, currentIndex}: ProgressStepsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.status', {status: steps[currentIndex]?.label})}
      className="flex-row gap-2">
      {steps.map(({icon, label}, index) => {
        const isReached = index <= currentIndex;
        const color = isReached ? 'accent' : 'muted';
        return (
          <View key={label} className="flex-1 items-center justify-between gap-1">
            <Icon name={icon} color={color} />
            <AppText
              variant="caption"
              color={color}
              className="text-center"
              maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
            <View className="h-1 w-full justify-center">
              <View
                className={`rounded-full ${isReached ? 'h-1 bg-accent' : 'h-0.5 bg-input-border'}`}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}
