import Svg, { Path } from 'react-native-svg';

import { Row } from './Stack';
import { Text } from './Text';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../constants/logo';
import { useTheme } from '../hooks/useTheme';

/** The gate and the name. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <Row justify="center">
      <Svg width={42} height={42} viewBox="0 0 64 64" aria-hidden>
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <Text role="heading" variant="amount">
        Porteira
      </Text>
    </Row>
  );
}
