import moment from 'moment';
import type {ReactElement} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {WALL_CLOCK_FORMAT, type DateTimePickerProps} from '../DateTimePicker';

// By default, a modal rotates an iPhone's screen to portrait.
const IOS_MODAL_PROPS = {supportedOrientations: ['portrait', 'landscape']};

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
      modalPropsIOS={IOS_MODAL_PROPS}
      onConfirm={date => props.onConfirm(moment(date).format(WALL_CLOCK_FORMAT))}
      onCancel={props.onCancel}
    />
  );
}
