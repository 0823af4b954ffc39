import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../Stack';
import { FieldFrame } from './FieldFrame';
import { OptionCard } from './OptionCard';

/** A required choice among a few visible options, one per line or, with `isGrid`, two. */
export function ChoiceField({ control, name, label, hint, options, isGrid = false }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { required: t('validation.chooseOne') } });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} isWrapping align="stretch">
        {options.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
            style={isGrid ? styles.gridOption : styles.listOption}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  gridOption: { flexGrow: 1, minWidth: '47%' },
  listOption: { width: '100%' },
});
