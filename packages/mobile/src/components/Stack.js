import { View } from 'react-native';

import { spacing } from '../constants/theme';

/** Lays children out vertically. `gap` is a spacing token; `isFlexible` fills the rest of a row. */
export function Column({ gap, align, isFlexible = false, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap], alignItems: align }, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}

/** Lays children out horizontally. With `isWrapping`, what does not fit moves to the next line. */
export function Row({ gap = 'md', align = 'center', justify, isWrapping = false, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
