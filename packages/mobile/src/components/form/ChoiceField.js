import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '../Stack';
import { FieldFrame } from './FieldFrame';
import { OptionCard } from './OptionCard';

const MIN_GRID_WIDTH = 360;

/** A required choice among a few visible options, one per line or, with `isGrid`, two. */
export function ChoiceField({ control, name, label, hint, options, isGrid = false }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = isGrid && width / fontScale >= MIN_GRID_WIDTH;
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
            style={hasTwoColumns ? styles.gridOption : styles.listOption}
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
