import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from './Notice';
import { RevealingScrollView } from './RevealingScrollView';
import { FlowHeader, TabHeader } from './ScreenHeader';
import { sizes, spacing } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useIsOffline } from '../stores/connectivityStore';
import { selectAudience, useSessionStore } from '../stores/sessionStore';

function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the distance from the screen's bottom edge to the main action or the tab bar. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md) + spacing.xs;
}

/** Returns the padding that lets a list's last row clear the tab bar or the home indicator. */
export function useListBottomPadding() {
  const bottomMargin = useBottomMargin();
  return useIsTabScreen() ? bottomMargin + sizes.tabBar + spacing.lg : bottomMargin;
}

/** Returns a themed `refreshControl` for a list, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const refresh = useAction(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

/**
 * The frame of every screen: safe areas, header, offline banner, scrolling, keyboard and footer.
 *
 * @param {object} props
 * @param {string} [props.title] Large on a tab, and centred beside a back arrow in a flow.
 * @param {import('react').ReactNode} [props.actions] At the header's right.
 * @param {import('react').ReactNode} [props.header] Replaces the standard header.
 * @param {import('react').ReactNode} [props.footer] The main action, fixed above the keyboard.
 * @param {() => Promise<void>} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.isScrollable] False when the content is its own list; it then has no padding.
 */
export function Screen({ title, actions, header, onBack, onClose, footer, onRefresh, isScrollable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const hasAccount = useSessionStore(selectAudience) === 'accountHolder';
  const bottomMargin = useBottomMargin();
  const listBottomPadding = useListBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const Header = useIsTabScreen() ? TabHeader : FlowHeader;

  return (
    // Android's edge-to-edge window does not resize for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - bottomMargin}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header ?? <Header title={title} actions={actions} onBack={onBack} onClose={onClose} />}
      {isOffline && (
        <View style={styles.banner}>
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t(hasAccount ? 'offline.banner' : 'offline.bannerWithoutAccount')}
          />
        </View>
      )}
      {isScrollable ? (
        <RevealingScrollView
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : listBottomPadding }]}
        >
          {children}
        </RevealingScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomMargin }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
