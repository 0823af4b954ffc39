import { fonts, radii, spacing, themes } from '@porteira/mobile/src/constants/theme';
import { formatTaxId } from '@porteira/mobile/src/utils/taxId';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import logins from '../../logins.json';

const { colors } = themes.dark;

// React Native Web renders a modal in a fixed layer directly under the body. This confines it to the phone.
const MODAL_STYLES = `
  body > div:not(#root):has([aria-modal]) {
    position: fixed; top: 50%; right: calc(50% - 16px); transform: translateY(-50%);
    width: 390px; height: min(844px, 96vh); border-radius: 40px; overflow: hidden;
  }`;

/** Shows the app at phone size, beside the test logins. */
export function PreviewFrame({ children }) {
  return (
    <View style={styles.page}>
      <style>{MODAL_STYLES}</style>
      <View style={styles.phone}>{children}</View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.logins}>
        <Text style={styles.title}>Test logins</Text>
        {logins.map(({ id, legalName, taxId, description }) => (
          <View key={id}>
            <Text style={styles.taxId}>{formatTaxId(taxId)}</Text>
            <Text style={styles.name}>{legalName}</Text>
            <Text style={styles.description}>{description}</Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: colors.surfaceRaised,
  },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '96%',
    paddingTop: spacing.lg,
    borderRadius: radii.summaryCard + spacing.lg,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  panel: { flexGrow: 0, width: 310, maxHeight: '96%' },
  logins: { gap: spacing.lg },
  title: { color: colors.text, fontFamily: fonts.bold, fontSize: 22 },
  taxId: { color: colors.accentText, fontFamily: fonts.bold, fontSize: 16, userSelect: 'all' },
  name: { color: colors.text, fontFamily: fonts.medium },
  description: { color: colors.textSecondary, fontFamily: fonts.regular, fontSize: 13 },
});
