import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Column, Row } from '../Stack';
import { Text } from '../Text';

/**
 * Measures the width for `children(width)`, and adds the axis labels and the text summary that
 * screen readers speak. `onScrub` gets the finger's position from 0 to 1, and null on release.
 */
export function ChartFrame({ height, summary, axisLabels = [], onScrub, children }) {
  const [width, setWidth] = useState(0);

  function reportTouch(event) {
    onScrub(Math.min(1, Math.max(0, event.nativeEvent.locationX / width)));
  }

  const touchHandlers = onScrub && {
    onStartShouldSetResponder: () => true,
    onResponderGrant: reportTouch,
    onResponderMove: reportTouch,
    onResponderRelease: () => onScrub(null),
    onResponderTerminate: () => onScrub(null),
  };

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
        {...touchHandlers}
      >
        {width > 0 && (
          <Svg width={width} height={height} pointerEvents="none" style={{ position: 'absolute' }}>
            {children(width)}
          </Svg>
        )}
      </View>
      {axisLabels.length > 0 && (
        <Row aria-hidden justify="space-between">
          {axisLabels.map((label, index) => (
            <Text key={index} variant="small" weight="regular" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}
