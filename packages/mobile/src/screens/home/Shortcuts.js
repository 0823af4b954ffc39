import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';

const SHORTCUTS = [
  { link: 'pay', icon: 'barcode-outline', movesMoney: true },
  { link: 'transfer', icon: 'swap-horizontal-outline', movesMoney: true },
  { link: 'receive', icon: 'qr-code-outline' },
  { link: 'quotas', icon: 'cow' },
  { link: 'investments', icon: 'trending-up-outline' },
  { link: 'insurance', icon: 'shield-checkmark-outline' },
  { link: 'hedge', icon: 'analytics-outline' },
  { link: 'support', icon: 'chatbubbles-outline' },
];

// The longest label is this many times wider than its font size.
const LABEL_WIDTH_RATIO = 7.4;
const MAX_LABEL_FONT_SIZE = 12;

export function Shortcuts({ canMoveMoney }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale > 1.2 ? 2 : 4;
  const fontSize = Math.min(MAX_LABEL_FONT_SIZE, (width - spacing.lg) / columnCount / LABEL_WIDTH_RATIO / fontScale);

  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ link, icon, movesMoney = false }) => (
        <Touchable
          key={link}
          disabled={movesMoney && !canMoveMoney}
          onPress={() => openLink(link)}
          style={[styles.shortcut, { width: `${100 / columnCount}%` }]}
        >
          <View style={styles.tile}>
            <Icon name={icon} size={25} />
          </View>
          <Text variant="small" align="center" style={{ fontSize }}>
            {t(`home.shortcuts.${link}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  shortcut: { alignItems: 'center', gap: 6 },
  tile: {
    width: 60,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
