import {TextInput} from 'react-native';

import type {DateTimePickerProps} from '../../src/services/DateTimePicker';

export function FakeDateTimePicker({initialTime, onConfirm}: DateTimePickerProps) {
  return <TextInput aria-label="Date and time" value={initialTime} onChangeText={onConfirm} />;
}
