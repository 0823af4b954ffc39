import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';

import { fonts, spacing, themes, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getToday, toBrasiliaDate } from '../../utils/dates';

const HISTORY_YEAR_COUNT = 10;
// In range mode the only icon is a transparent one, which a screen reader would still reach.
const PAPER_SETTINGS = { icon: () => null };

function buildPaperTheme(baseTheme, { colors }) {
  return {
    ...baseTheme,
    fonts: {
      ...baseTheme.fonts,
      bodySmall: typography.body,
      titleSmall: { ...typography.body, fontFamily: fonts.bold },
    },
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.surface,
      primaryContainer: colors.border,
      onPrimaryContainer: colors.text,
      onSurface: colors.text,
      // The calendar draws month names at 70% opacity, too faint for the secondary text colour.
      onSurfaceVariant: colors.text,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

const DARK_PAPER_THEME = buildPaperTheme(MD3DarkTheme, themes.dark);
const LIGHT_PAPER_THEME = buildPaperTheme(MD3LightTheme, themes.light);

/**
 * A scrolling calendar that ends today, in the app's colours and typeface.
 * @param {{range: {startDate: Date, endDate?: Date}, onChange: (range: object) => void}} props
 */
export function RangeCalendar({ range, onChange }) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();
  const today = toBrasiliaDate(getToday());

  return (
    <View style={styles.calendar}>
      <PaperProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME} settings={PAPER_SETTINGS}>
        <Calendar
          mode="range"
          locale={i18n.language}
          startDate={range.startDate}
          endDate={range.endDate}
          validRange={{ endDate: today }}
          startYear={today.getFullYear() - HISTORY_YEAR_COUNT}
          endYear={today.getFullYear()}
          onChange={onChange}
        />
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days need the whole width of a small phone.
  calendar: { flex: 1, marginHorizontal: -spacing.lg, overflow: 'hidden' },
});
