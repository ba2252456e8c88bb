import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {BottomSheet} from '../common/BottomSheet';
import type {ButtonVariant} from '../common/Button';
import type {IconName} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Viewfinder, type ViewfinderProps} from './Viewfinder';

interface ScanButtonProps extends ViewfinderProps {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
}

/** Opens the scanner in a sheet, which closes once `onScan` accepts a barcode. */
export function ScanButton({
  icon,
  label,
  variant = 'link',
  hint,
  onScan,
}: ScanButtonProps): ReactElement {
  const [isScanning, setIsScanning] = useState(false);

  function startScanning(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleScan(text: string): boolean {
    const isAccepted = onScan(text);
    setIsScanning(!isAccepted);
    return isAccepted;
  }

  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={startScanning} />
      {isScanning && (
        <BottomSheet icon={icon} title={label} onClose={() => setIsScanning(false)}>
          <View className="min-h-96">
            <Viewfinder hint={hint} onScan={handleScan} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}
