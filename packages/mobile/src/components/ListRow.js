import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../constants/theme';

const MIN_TEXT_WIDTH = 100;

/**
 * A row with an icon tile, two lines of text and a trailing element. A row that opens a screen and
 * has no `trailing` shows a chevron. When the trailing element does not fit, it moves under the text.
 */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  ...rowProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row} {...rowProps}>
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text weight="medium" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
});
