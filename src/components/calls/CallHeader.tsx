import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ActiveCall} from '../../store/calls/types';
import {useAppDispatch} from '../../store/hooks';
import {activeCallChanged} from '../../store/slices/callSlice';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {CallStatusText} from './CallStatusText';

interface CallHeaderProps {
  intercomName: string;
  activeCall: ActiveCall | null;
  canMinimize: boolean;
  isCompact: boolean;
}

export function CallHeader({
  intercomName,
  activeCall,
  canMinimize,
  isCompact,
}: CallHeaderProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className={`flex-row items-center ${isCompact ? '' : 'pb-1 pt-4'}`}>
      {canMinimize && (
        <IconButton
          icon="chevron-down"
          label={t('calls.minimize')}
          onPress={() => dispatch(activeCallChanged({isMinimized: true}))}
        />
      )}
      <View className={`flex-1 items-center ${canMinimize ? 'pr-12' : ''}`}>
        {activeCall ? (
          <CallStatusText activeCall={activeCall} color="secondary" />
        ) : (
          <AppText color="secondary" maxFontSizeMultiplier={1.3}>
            {t('calls.intercomCall')}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          className="text-center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {intercomName}
        </AppText>
      </View>
    </View>
  );
}
