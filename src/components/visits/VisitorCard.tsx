import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {Visit} from '../../api/generated';
import {joinDetails, maskDocument} from '../../utils/text';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconText} from '../common/IconText';
import {ProgressSteps} from '../common/ProgressSteps';
import {NotSentBadge} from '../offline/NotSentBadge';
import {PreApprovedBadge} from './PreApprovedBadge';
import {VisitSchedule} from './VisitSchedule';
import {VisitStateBadge} from './VisitStateBadge';

const STEPS = [
  {state: 'expected', icon: 'calendar-clock'},
  {state: 'inside', icon: 'login'},
  {state: 'left', icon: 'logout'},
] as const;

export function VisitorCard({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <View className="flex-row flex-wrap items-start gap-2">
        <AppText variant="title" className="max-w-full grow">
          {visit.visitorName || t('visits.erasedName')}
        </AppText>
        <NotSentBadge subjectId={visit.id} />
        <PreApprovedBadge visit={visit} />
        <VisitStateBadge visit={visit} />
      </View>
      <AppText variant="detail">
        {joinDetails(t(`visits.kind.${visit.kind}`), visit.reason)}
      </AppText>
      {visit.document !== '' && <MaskedDocument document={visit.document} />}
      <View className="gap-3 pt-3">
        {visit.state !== 'cancelled' && (
          <ProgressSteps
            steps={STEPS.map(({state, icon}) => ({icon, label: t(`visits.state.${state}`)}))}
            currentIndex={STEPS.findIndex(({state}) => state === visit.state)}
          />
        )}
        <VisitSchedule visit={visit} />
      </View>
    </Card>
  );
}

function MaskedDocument({document}: {document: string}): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={isRevealed}
      onPress={() => setIsRevealed(!isRevealed)}
      className="-mb-3 min-h-12 flex-row items-center gap-2 active:opacity-60">
      <IconText
        icon="card-account-details-outline"
        text={t('visits.document', {document: isRevealed ? document : maskDocument(document)})}
      />
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} size={18} color="accent" />
    </Pressable>
  );
}
