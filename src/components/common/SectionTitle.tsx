import type {ReactElement} from 'react';

import {AppText} from './AppText';

export function SectionTitle({title}: {title: string}): ReactElement {
  return (
    <AppText role="heading" variant="heading" className="pt-1">
      {title}
    </AppText>
  );
}
