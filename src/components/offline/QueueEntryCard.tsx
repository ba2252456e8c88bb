import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {resubmitWrite} from '../../store/queue/changeEntry';
import {isEntryChangeable} from '../../store/queue/rules';
import {selectWaitReason} from '../../store/queue/selectors';
import type {QueueEntry, Write} from '../../store/queue/types';
import {selectRetryError} from '../../store/slices/queueSlice';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast} from '../../utils/toast';
import {describeRejection} from '../../utils/writeDescription';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconText} from '../common/IconText';
import {Notice} from '../common/Notice';
import {WriteSummary} from './WriteSummary';

const KINDS_WITH_FORM: Write['kind'][] = ['createVisit', 'createPackage', 'handOverPackage'];

interface QueueEntryCardProps {
  entry: QueueEntry;
  onDiscard(entry: QueueEntry): void;
}

export function QueueEntryCard({entry, onDiscard}: QueueEntryCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {sequence, write, rejection} = entry;
  const waitReason = useAppSelector(state => selectWaitReason(state, entry));
  const retryError = useAppSelector(state => selectRetryError(state, sequence));

  async function retryWrite(): Promise<void> {
    const error = await dispatch(resubmitWrite(sequence, write));
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card className="gap-2.5">
      <WriteSummary write={write} />
      {rejection ? (
        <Notice tone="danger" message={describeRejection(rejection)} />
      ) : (
        <IconText
          icon="clock-outline"
          text={t(`offline.reasons.${waitReason}`, {
            cause: retryError && getErrorMessage(retryError),
          })}
        />
      )}
      {isEntryChangeable(entry) && (
        <View className="-mx-3.5 -mb-3.5 flex-row flex-wrap border-t border-card-border">
          <Button
            className="grow"
            variant="dangerLink"
            label={t('common.discard')}
            onPress={() => onDiscard(entry)}
          />
          {rejection && (
            <Button
              className="grow"
              variant="link"
              label={t('common.retry')}
              onPress={retryWrite}
            />
          )}
          {KINDS_WITH_FORM.includes(write.kind) && (
            <Button
              className="grow"
              variant="link"
              label={t('offline.edit')}
              onPress={() => navigation.navigate('EditPendingWrite', {sequence})}
            />
          )}
        </View>
      )}
    </Card>
  );
}
