import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../constants/theme';

const RevealContext = createContext(null);

function measureView(view) {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Returns how far to scroll so that view is inside viewport. Its top wins if it does not fit. */
function getScrollDistance(view, viewport) {
  const distanceToTop = view.top - viewport.top - spacing.sm;
  const distanceToBottom = view.bottom - viewport.bottom + spacing.sm;
  return Math.min(distanceToTop, Math.max(0, distanceToBottom));
}

/** A ScrollView that scrolls to the descendants that ask for it with `useReveal`. */
export function RevealingScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);
  const isRevealing = useRef(false);

  const revealView = useCallback(async (view) => {
    // Of several views that ask at once, the first is the highest.
    if (isRevealing.current) {
      return;
    }
    isRevealing.current = true;
    const [viewBounds, viewport] = await Promise.all([measureView(view), measureView(scrollViewRef.current)]);
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, scrollOffset.current + getScrollDistance(viewBounds, viewport)),
      animated: false,
    });
    isRevealing.current = false;
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      {...scrollViewProps}
    >
      <RevealContext value={revealView}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Returns a ref whose view is scrolled into sight whenever `reason` becomes a new truthy value. */
export function useReveal(reason) {
  const revealView = useContext(RevealContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!reason || !revealView) {
      return undefined;
    }
    // Focusing an input scrolls too, so the measurement waits for the next frame.
    const frame = requestAnimationFrame(() => revealView(viewRef.current));
    return () => cancelAnimationFrame(frame);
  }, [reason, revealView]);

  return viewRef;
}
