import {useState, type ReactElement} from 'react';

import {BottomSheet} from '../../src/components/common/BottomSheet';
import {Button} from '../../src/components/common/Button';
import type {DateTimePickerProps} from '../../src/services/DateTimePicker';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const [time, setTime] = useState(props.initialTime);
  return (
    <BottomSheet icon="calendar-clock" title="Date and time" onClose={props.onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={time}
        onChange={event => setTime(event.target.value)}
      />
      <Button
        label={props.confirmLabel}
        isDisabled={time === ''}
        onPress={() => props.onConfirm(time)}
      />
    </BottomSheet>
  );
}
