import { Text as NativeText } from 'react-native';

import { fonts, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

// Large type is already legible, and at twice its size one word would not fit on a small phone.
const MAX_FONT_SCALES = { amount: 1, title: 1.3 };
const DEFAULT_MAX_FONT_SCALE = 2;

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A colour token.
 * @param {keyof typeof fonts} [props.weight]
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
