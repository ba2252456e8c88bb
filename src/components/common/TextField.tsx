import {useField} from 'formik';
import type {ReactElement} from 'react';

import {FieldFrame} from './FieldFrame';
import {Input, type InputProps} from './Input';

interface TextFieldProps extends InputProps {
  /** The Formik field. */
  name: string;
  label: string;
}

export function TextField({name, label, ...inputProps}: TextFieldProps): ReactElement {
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  const visibleError = touched ? error : undefined;
  return (
    <FieldFrame label={label} error={visibleError}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={text => setValue(text)}
        isInvalid={visibleError !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
