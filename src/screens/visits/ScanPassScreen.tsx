import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Visit} from '../../api/generated';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {Input} from '../../components/common/Input';
import {QueryFallback} from '../../components/common/QueryFallback';
import {Screen} from '../../components/common/Screen';
import {Viewfinder} from '../../components/scanning/Viewfinder';
import {UnitCard} from '../../components/units/UnitCard';
import {MovementButton} from '../../components/visits/MovementButton';
import {PassStatusNotice} from '../../components/visits/PassStatusNotice';
import {VisitCard} from '../../components/visits/VisitCard';
import {useClock} from '../../hooks/useClock';
import {usePassVisit} from '../../hooks/usePassVisit';
import {useScreenExit} from '../../hooks/useScreenExit';
import {getPassStatus, parsePassCode, parsePassQrCode} from '../../utils/passes';

export function ScanPassScreen(): ReactElement {
  const {t} = useTranslation();
  const {replaceScreen} = useScreenExit();
  const [codeText, setCodeText] = useState('');
  const passCode = parsePassCode(codeText);
  const {visit, status} = usePassVisit(passCode);
  const displayedVisitIdRef = useRef(visit?.id);

  useEffect(() => {
    displayedVisitIdRef.current = visit?.id;
  }, [visit?.id]);

  // An entry's request can complete after the user has started to scan another pass.
  function openEnteredVisit(visitId: string): void {
    if (visitId === displayedVisitIdRef.current) {
      replaceScreen('VisitDetail', {visitId});
    }
  }

  function acceptQrCode(text: string): boolean {
    const scannedCode = parsePassQrCode(text);
    if (scannedCode !== null) {
      setCodeText(scannedCode);
    }
    return scannedCode !== null;
  }

  if (visit) {
    return (
      <ScannedPass
        visit={visit}
        onEntered={() => openEnteredVisit(visit.id)}
        onScanAnother={() => setCodeText('')}
      />
    );
  }

  const codeInput = (
    <Input
      aria-label={t('pass.code')}
      placeholder={t('pass.codePlaceholder')}
      icon="keyboard-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={12}
      value={codeText}
      onChangeText={setCodeText}
    />
  );
  return (
    <Screen title={t('pass.title')} footer={codeInput}>
      {passCode === null && <Viewfinder hint={t('pass.hint')} onScan={acceptQrCode} />}
      {passCode !== null && !status.hasData && (
        <QueryFallback error={status.error} onRetry={status.refetch} />
      )}
      {status.hasData && (
        <EmptyState
          icon="qrcode-remove"
          tone="danger"
          title={t('pass.unknown.title')}
          message={t('pass.unknown.message', {code: passCode})}
          action={{label: t('pass.scanAnother'), onPress: () => setCodeText('')}}
        />
      )}
    </Screen>
  );
}

interface ScannedPassProps {
  visit: Visit;
  onEntered(): void;
  onScanAnother(): void;
}

function ScannedPass({visit, onEntered, onScanAnother}: ScannedPassProps): ReactElement {
  const {t} = useTranslation();
  const status = useClock(nowMs => getPassStatus(visit, nowMs));
  const footer = (
    <>
      {visit.state === 'expected' && (
        <MovementButton
          visit={visit}
          movement="entry"
          label={status === 'valid' ? undefined : t('pass.enterAnyway')}
          onMarked={onEntered}
        />
      )}
      <Button
        variant="outline"
        icon="qrcode-scan"
        label={t('pass.scanAnother')}
        onPress={onScanAnother}
      />
    </>
  );
  return (
    <Screen title={t('pass.title')} footer={footer}>
      <PassStatusNotice visit={visit} status={status} />
      <VisitCard visit={visit} />
      <UnitCard unitId={visit.unitId} unitLabel={visit.unitLabel} />
    </Screen>
  );
}
