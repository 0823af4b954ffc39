import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { sizes, spacing } from '../constants/theme';

/** A tab's large title. */
export function TabHeader({ title, actions }) {
  return (
    <Row gap="xs" isWrapping justify="space-between" style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" color="text" label={t('common.back')} onPress={onPress ?? navigation.goBack} />;
}

/** A flow's centred title, with a back arrow or, given `onClose`, a close button. */
export function FlowHeader({ title, actions, onBack, onClose }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.flowHeader}>
      <View style={styles.side}>{!onClose && <BackButton onPress={onBack} />}</View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.flowTitle}
      >
        {title}
      </Text>
      <View style={styles.side}>
        {actions}
        {onClose && <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, alignContent: 'center' },
  flowHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  flowTitle: { flex: 1 },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
