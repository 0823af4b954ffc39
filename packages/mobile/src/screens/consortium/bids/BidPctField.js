import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { fonts, sizes, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { formatPct } from '../../../utils/formatNumber';
import { parseDecimal } from '../../../utils/parseNumber';

const MIN_SLIDER_PCT = 1;
const MAX_DECIMAL_COUNT = 2;
const FONT_SIZE = 52;
const CHARACTER_WIDTH = 0.64 * FONT_SIZE;

/** The form field `pct`, typed or set by the slider. A typed value is never changed to fit the slider. */
export function BidPctField({ control, maxPct, hint, refusalMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  function validateText(text) {
    const { error } = parseDecimal(text, MAX_DECIMAL_COUNT);
    return !error || t(`validation.decimal.${error}`, { count: MAX_DECIMAL_COUNT });
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'pct', rules: { validate: validateText } });
  const errorMessage = fieldState.error?.message ?? refusalMessage;
  useAnnouncement(errorMessage);

  return (
    <Column gap="sm">
      <Row gap="xs" align="baseline" style={[styles.inputRow, errorMessage && styles.invalidInputRow]}>
        <TextInput
          ref={ref}
          aria-label={t('bids.pct')}
          value={value}
          keyboardType="decimal-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="done"
          selectTextOnFocus
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[styles.input, { width: Math.max(sizes.touchTarget, value.length * CHARACTER_WIDTH + spacing.xs) }]}
        />
        <Text variant="heading">%</Text>
      </Row>
      <Text
        role={errorMessage ? 'alert' : undefined}
        color={errorMessage ? 'negative' : 'textSecondary'}
        align="center"
      >
        {errorMessage ?? hint}
      </Text>
      {maxPct >= MIN_SLIDER_PCT + 1 && (
        <PctSlider pct={parseDecimal(value).value} maxPct={maxPct} onChange={(pct) => onChange(String(pct))} />
      )}
    </Column>
  );
}

function PctSlider({ pct = MIN_SLIDER_PCT, maxPct, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const maxPosition = Math.floor(maxPct);
  const position = Math.min(maxPosition, Math.max(MIN_SLIDER_PCT, Math.round(pct)));

  return (
    <View>
      <Slider
        aria-label={t('bids.slider')}
        aria-valuemin={MIN_SLIDER_PCT}
        aria-valuemax={maxPosition}
        aria-valuenow={position}
        value={position}
        minimumValue={MIN_SLIDER_PCT}
        maximumValue={maxPosition}
        step={1}
        tapToSeek
        thumbSize={26}
        thumbTintColor={colors.accentText}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inputBorder}
        // The slider also reports a position that it was given, which must not replace the typed text.
        onValueChange={(newPosition) => newPosition !== position && onChange(newPosition)}
        style={styles.slider}
      />
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {formatPct(MIN_SLIDER_PCT)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('bids.maxPct', { pct: formatPct(maxPct) })}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputRow: { alignSelf: 'center', maxWidth: '100%', borderBottomWidth: 2, borderBottomColor: colors.inputBorder },
  invalidInputRow: { borderBottomColor: colors.negative },
  input: {
    flexShrink: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE,
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  slider: { height: 44, marginBottom: -spacing.xs },
}));
