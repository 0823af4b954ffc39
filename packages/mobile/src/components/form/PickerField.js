import { clsx } from 'clsx';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './Input';
import { OptionSheet } from './OptionSheet';

/** A choice from a list, required unless `rules` says otherwise. The form value is the option's `value`. */
export function PickerField({ control, name, label, icon, hint, options, rules }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: rules ?? { required: t('validation.chooseOne') },
  });
  const selectedOption = options.find((option) => option.value === field.value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Touchable aria-label={clsx(label, selectedOption?.label)} onPress={openSheet}>
        <InputBox icon={icon} isInvalid={fieldState.invalid}>
          <Column isFlexible>
            <Text color={selectedOption ? 'text' : 'textSecondary'}>{selectedOption?.label ?? t('common.choose')}</Text>
          </Column>
          <Icon name="chevron-down" color="textSecondary" size={18} />
        </InputBox>
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
