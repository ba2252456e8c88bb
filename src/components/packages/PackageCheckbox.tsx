import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {ApiError} from '../../api/errors';
import type {Package} from '../../api/generated';
import {useSiteToday} from '../../hooks/useClock';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatInstant} from '../../utils/siteTime';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {PackageThumbnail} from './PackageThumbnail';

interface PackageCheckboxProps {
  parcel: Package;
  isChecked: boolean;
  error?: ApiError;
  onToggle(): void;
}

export function PackageCheckbox({
  parcel,
  isChecked,
  error,
  onToggle,
}: PackageCheckboxProps): ReactElement {
  const {t} = useTranslation();
  const today = useSiteToday();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className="flex-row items-center gap-3 active:opacity-70">
      <PackageThumbnail parcel={parcel} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {joinDetails(parcel.carrier, parcel.description) || t('packages.title')}
        </AppText>
        <AppText variant="detail">
          {joinDetails(parcel.storageLocation, formatInstant(parcel.receivedAt, today))}
        </AppText>
        {error && (
          <AppText role="alert" variant="detail" color="danger">
            {getErrorMessage(error)}
          </AppText>
        )}
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'muted'}
      />
    </Pressable>
  );
}
