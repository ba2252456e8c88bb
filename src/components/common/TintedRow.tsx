import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {SummaryRow, type SummaryRowProps} from './SummaryRow';

interface TintedRowProps extends SummaryRowProps {
  /** Shown at the trailing edge, where a pressable row otherwise has a chevron. */
  time?: string;
  isHighlighted?: boolean;
  onPress?(): void;
}

/** A row of a feed, a timeline or Settings. */
export function TintedRow({
  time,
  isHighlighted,
  onPress,
  children,
  ...summary
}: TintedRowProps): ReactElement {
  const classes = `rounded-button p-3 ${isHighlighted ? 'bg-tint-30' : 'bg-tint-10'}`;
  const content = (
    <SummaryRow {...summary}>
      {children}
      {time ? (
        <AppText variant="detail" className="max-w-20 text-right" maxFontSizeMultiplier={1.2}>
          {time}
        </AppText>
      ) : (
        onPress && <Icon name="chevron-right" color="muted" />
      )}
    </SummaryRow>
  );
  if (!onPress) {
    return <View className={classes}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
