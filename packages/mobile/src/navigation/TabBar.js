import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { tabRoutes } from './routes';
import { Icon } from '../components/Icon';
import { useBottomMargin } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { applyOpacity, radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

const MIN_REGULAR_WIDTH = 360;

/** The floating pill. */
export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const bottom = useBottomMargin();

  return (
    <>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, isNarrow && styles.narrowBar, { bottom }]}>
        {tabRoutes.map(({ name, tab }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onAccent' : 'accentText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={tab.icon} color={color} />
              <Text
                variant="small"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.label, isNarrow && styles.narrowLabel]}
              >
                {t(tab.labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.45),
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: `0 4px 16px ${applyOpacity(colors.accent, 0.25)}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  narrowBar: { left: spacing.xs, right: spacing.xs },
  narrowLabel: { minWidth: 32, fontSize: 10 },
  selectedTab: { backgroundColor: colors.accent },
  label: { minWidth: 44, fontSize: 11, textAlign: 'center' },
}));
