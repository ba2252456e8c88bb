import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectHasQueuedWrite} from '../../store/queue/selectors';
import {Badge} from '../common/Badge';

export function NotSentBadge({subjectId}: {subjectId: string}): ReactElement | null {
  const {t} = useTranslation();
  const hasQueuedWrite = useAppSelector(state => selectHasQueuedWrite(state, subjectId));
  return hasQueuedWrite ? <Badge label={t('offline.notSent')} tone="warning" /> : null;
}
