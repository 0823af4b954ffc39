import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { ListCard, SummaryCard } from './Card';
import { Column, Row } from './Stack';
import { applyOpacity, radii, spacing } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';

const PULSE_DURATION_MS = 700;

/** Pulses its placeholder children and tells screen readers that content is loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ opacity, gap: spacing.lg }}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14 }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.input, backgroundColor: applyOpacity(colors.border, 0.7) }} />
  );
}

export function SummarySkeleton({ contentHeight = 14 }) {
  return (
    <SummaryCard>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="70%" height={42} />
      <SkeletonBlock height={contentHeight} />
    </SummaryCard>
  );
}

export function ListSkeleton({ rowCount = 4 }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ paddingVertical: spacing.md }}>
          <SkeletonBlock width={42} height={42} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="40%" height={10} />
          </Column>
          <SkeletonBlock width={64} />
        </Row>
      ))}
    </ListCard>
  );
}
