import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import type {Tone} from '../../constants/theme';
import {Icon, type IconName} from '../common/Icon';
import {Notice} from '../common/Notice';

interface HomeBannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  onPress(): void;
}

/** A pressable notice between the header and the tabs. */
export function HomeBanner({icon, tone, message, onPress}: HomeBannerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={onPress}
      className="mx-4 mb-2.5 active:opacity-70">
      <Notice tone={tone} icon={icon} message={message}>
        <Icon name="chevron-right" size={20} color={tone} />
      </Notice>
    </Pressable>
  );
}
