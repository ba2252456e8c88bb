import type {PropsWithChildren, ReactElement} from 'react';
import {Pressable, View} from 'react-native';

const CARD_CLASSES = 'rounded-card border border-card-border bg-card p-3.5';

interface CardProps extends PropsWithChildren {
  className?: string;
  /** Screen readers cannot reach a button inside a pressable card: make it a sibling. */
  onPress?(): void;
}

export function Card({className = '', onPress, children}: CardProps): ReactElement {
  if (!onPress) {
    return <View className={`${CARD_CLASSES} ${className}`}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASSES} active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
