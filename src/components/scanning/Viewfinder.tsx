import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration, View} from 'react-native';

import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useServices} from '../../providers/ServicesProvider';
import {CameraPermissionGate} from '../common/CameraPermissionGate';
import {Notice} from '../common/Notice';

const CONFIRMATION_VIBRATION_MS = 50;

export interface ViewfinderProps {
  hint: string;
  /** Returns whether `text` is accepted. It is not called again after the first accepted text. */
  onScan(text: string): boolean;
}

export function Viewfinder({hint, onScan}: ViewfinderProps): ReactElement {
  const {t} = useTranslation();
  const {BarcodeScanner} = useServices();
  const isScreenVisible = useIsScreenVisible();
  const hasAcceptedText = useRef(false);
  const [problem, setProblem] = useState<'unrecognized' | 'cameraFailed' | null>(null);

  function handleScan(text: string): void {
    if (hasAcceptedText.current) {
      return;
    }
    hasAcceptedText.current = onScan(text);
    if (hasAcceptedText.current) {
      Vibration.vibrate(CONFIRMATION_VIBRATION_MS);
    } else {
      setProblem('unrecognized');
    }
  }

  return (
    <CameraPermissionGate message={t('scanning.permission')}>
      <View className="flex-1 gap-3">
        <View className="min-h-48 flex-1 overflow-hidden rounded-sheet bg-black">
          {isScreenVisible && (
            <BarcodeScanner onScan={handleScan} onError={() => setProblem('cameraFailed')} />
          )}
          <View className="pointer-events-none absolute inset-0 items-center justify-center">
            <View className="h-3/4 max-h-64 w-3/4 rounded-sheet border-2 border-on-primary" />
          </View>
        </View>
        {problem ? (
          <Notice tone="warning" message={t(`scanning.${problem}`)} />
        ) : (
          <Notice tone="accent" icon="line-scan" message={hint} />
        )}
      </View>
    </CameraPermissionGate>
  );
}
