import moment from 'moment';
import type {ReactElement} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {WALL_CLOCK_FORMAT, type DateTimePickerProps} from '../DateTimePicker';

// `timeZoneName` is unusable: on Android the library joins date and time in the phone's zone.
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="datetime"
      is24Hour
      isVisible
      date={moment(props.initialTime, WALL_CLOCK_FORMAT).toDate()}
      locale={props.language}
      isDarkModeEnabled={props.isDark}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={date => props.onConfirm(moment(date).format(WALL_CLOCK_FORMAT))}
      onCancel={props.onCancel}
    />
  );
}
