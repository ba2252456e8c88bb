import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';

import {useCanShowModal} from '../../hooks/useCanShowModal';
import {useSiteToday} from '../../hooks/useClock';
import {useServices} from '../../providers/ServicesProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {WALL_CLOCK_FORMAT} from '../../services/DateTimePicker';
import {formatDayAndTime, toSiteTime} from '../../utils/siteTime';
import {AppText} from './AppText';
import {FieldFrame} from './FieldFrame';
import {Icon} from './Icon';
import {getInputBoxClasses} from './Input';

interface DateTimeFieldProps {
  label: string;
  timestamp: string;
  error?: string;
  onChange(timestamp: string): void;
}

/** Shows and edits a timestamp in the site's time zone. */
export function DateTimeField({
  label,
  timestamp,
  error,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {DateTimePicker} = useServices();
  const {scheme} = useTheme();
  const today = useSiteToday();
  const canShowModal = useCanShowModal();
  const [isPicking, setIsPicking] = useState(false);
  const formattedTime = formatDayAndTime(timestamp, today);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmTime(wallClockTime: string): void {
    setIsPicking(false);
    onChange(toSiteTime(wallClockTime, today.timezone).toISOString());
  }

  return (
    <FieldFrame label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${formattedTime}`}
        onPress={openPicker}
        className={`gap-1 pr-2 active:opacity-70 ${getInputBoxClasses({isInvalid: error !== undefined})}`}>
        <AppText className="flex-1">{formattedTime}</AppText>
        <Icon name="clock-outline" size={20} />
      </Pressable>
      {isPicking && canShowModal && (
        <DateTimePicker
          initialTime={toSiteTime(timestamp, today.timezone).format(WALL_CLOCK_FORMAT)}
          language={i18n.language}
          isDark={scheme === 'dark'}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
