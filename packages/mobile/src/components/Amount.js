import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Text } from './Text';
import { typography } from '../constants/theme';
import { formatCents, getSeparators, splitCents } from '../utils/formatNumber';

const HIDDEN_DIGITS = '••••';
const SMALL_PART_SCALE = 20 / 36;
// The approximate width of a character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;
// The screen margins and a summary card's padding.
const HORIZONTAL_INSET = 76;

/** An amount in running text or a list. With `isSigned`, a credit is green and has a plus sign. */
export function Amount({ cents, isSigned = false, isHidden = false, color, weight = 'bold', ...textProps }) {
  const { t } = useTranslation();
  if (isHidden) {
    return (
      <Text weight={weight} aria-label={t('common.hiddenAmount')} role="img" {...textProps}>
        {getSeparators().currency + HIDDEN_DIGITS}
      </Text>
    );
  }
  return (
    <Text weight={weight} color={color ?? (isSigned && cents > 0 ? 'positive' : 'text')} {...textProps}>
      {formatCents(cents, { showPlusSign: isSigned })}
    </Text>
  );
}

/** A headline amount, with a smaller symbol and cents. `suffix` follows the cents, such as " per bag". */
export function LargeAmount({ cents, isSigned = false, isHidden = false, suffix = '', ...textProps }) {
  if (isHidden) {
    return <Amount isHidden variant="amount" {...textProps} />;
  }
  const { prefix, whole, fraction } = splitCents(cents, { showPlusSign: isSigned });
  return <LargeFigure prefix={prefix} value={whole} suffix={fraction + suffix} {...textProps} />;
}

/** A headline figure between smaller parts. It shrinks to fit, so that it is never truncated. */
export function LargeFigure({ prefix = '', value, suffix = '', color, ...textProps }) {
  const { width } = useWindowDimensions();
  const characterCount = value.length + (prefix.length + suffix.length) * SMALL_PART_SCALE;
  const fontSize = Math.min(
    typography.amount.fontSize,
    (width - HORIZONTAL_INSET) / (characterCount * CHARACTER_WIDTH_RATIO),
  );
  const smallPartStyle = { fontSize: fontSize * SMALL_PART_SCALE, letterSpacing: 0 };

  return (
    <Text variant="amount" color={color} style={{ fontSize }} {...textProps}>
      <Text variant="amount" color={color} style={smallPartStyle}>
        {prefix}
      </Text>
      {value}
      <Text variant="amount" color={color} style={smallPartStyle}>
        {suffix}
      </Text>
    </Text>
  );
}
