import { useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

/**
 * A react-hook-form text field. `formatText` is its mask. Other props go to `Input`.
 * @param {{control: import('react-hook-form').Control, name: string, label: string, rules?: object, hint?: string, formatText?: (text: string) => string}} props
 */
export function TextField({ control, name, label, rules, hint, formatText = (text) => text, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={(text) => onChange(formatText(text))}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
