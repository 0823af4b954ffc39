import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CASH_BOOK_ICONS, listCategories } from './categories';
import { Chip } from '../../components/Chips';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { useIsOffline } from '../../stores/connectivityStore';

function getDefaultPropertyId(properties, suggestion) {
  return properties.length === 1 ? properties[0].id : suggestion?.propertyId;
}

function ChipGroup({ label, children }) {
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </Column>
  );
}

/**
 * Chips for the property and the category. One tap on a category saves both. A tap on a property
 * saves it only when `annotation` exists, since an annotation needs a category.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').Annotation} [props.annotation]
 * @param {import('../../services/api/schema').AnnotationSuggestion} [props.suggestion]
 * @param {(choice: {category: string, propertyId?: string}) => Promise<void>} props.onSave
 */
export function ClassificationPicker({ amountCents, annotation, suggestion, properties, onSave }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(null);
  const [pendingChoice, setPendingChoice] = useState(null);
  const save = useAction(async (choice) => {
    setPendingChoice(choice);
    await onSave(choice);
    getDeviceAdapters().haptics.signalSuccess();
  });
  const savedChoice = annotation ?? draft ?? { propertyId: getDefaultPropertyId(properties, suggestion) };
  const { category, propertyId } = save.isRunning ? pendingChoice : savedChoice;
  const isDisabled = isOffline || save.isRunning;

  function toggleProperty(property) {
    const choice = { category, propertyId: property.id === propertyId ? undefined : property.id };
    return annotation ? save.run(choice) : setDraft(choice);
  }

  function renderCategory(option) {
    return (
      <Chip
        key={option}
        label={t(`cashBook.categories.${option}`)}
        icon={option === category || option === suggestion?.category ? CASH_BOOK_ICONS[option] : undefined}
        isSelected={option === category}
        disabled={isDisabled}
        onPress={() => save.run({ category: option, propertyId })}
      />
    );
  }

  return (
    <Column gap="md">
      <ErrorNotice error={save.error} />
      {properties.length > 0 && (
        <ChipGroup label={t('annotation.property')}>
          {properties.map((property) => (
            <Chip
              key={property.id}
              label={property.name}
              isSelected={property.id === propertyId}
              disabled={isDisabled}
              onPress={() => toggleProperty(property)}
            />
          ))}
        </ChipGroup>
      )}
      {suggestion && <ChipGroup label={t('annotation.suggestion')}>{renderCategory(suggestion.category)}</ChipGroup>}
      <ChipGroup label={t(suggestion ? 'annotation.otherCategory' : 'annotation.category')}>
        {listCategories(amountCents)
          .filter((option) => option !== suggestion?.category)
          .map(renderCategory)}
      </ChipGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the lines.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
