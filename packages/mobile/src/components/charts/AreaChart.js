import { useId } from 'react';
import { Circle, ClipPath, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { buildLinePath, scaleValues } from './chartGeometry';
import { useTheme } from '../../hooks/useTheme';

/**
 * A line over a fading area, for evenly spaced values.
 *
 * @param {object} props
 * @param {number[]} props.values At least one.
 * @param {string} props.summary What the chart shows, in words.
 * @param {string} [props.color] A colour token.
 * @param {boolean} [props.isStepped] Holds each value until the next one.
 * @param {boolean} [props.hasZeroLine] Draws zero, and the area below it in red.
 * @param {number | null} [props.selectedIndex]
 * @param {(index: number | null) => void} [props.onSelectIndex] Follows the finger.
 */
export function AreaChart({ values, summary, height = 150, axisLabels, onSelectIndex, ...plotProps }) {
  const onScrub =
    onSelectIndex && ((ratio) => onSelectIndex(ratio === null ? null : Math.round(ratio * (values.length - 1))));
  return (
    <ChartFrame height={height} summary={summary} axisLabels={axisLabels} onScrub={onScrub}>
      {(width) => (
        <AreaPlot
          values={values.length === 1 ? [values[0], values[0]] : values}
          width={width}
          height={height}
          {...plotProps}
        />
      )}
    </ChartFrame>
  );
}

function AreaPlot({
  values,
  width,
  height,
  color = 'chartPrimary',
  isStepped = false,
  hasZeroLine = false,
  selectedIndex = null,
}) {
  const { colors } = useTheme();
  const id = useId();
  const { points, getY } = scaleValues(values, { width, height, includesZero: hasZeroLine });
  const baselineY = hasZeroLine ? getY(0) : height;
  const linePath = buildLinePath(points, isStepped);
  const areaPath = `${linePath}V${baselineY}H${points[0].x}Z`;
  const marker = points[selectedIndex] ?? points[points.length - 1];

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={hasZeroLine ? 0.06 : 0} />
        </LinearGradient>
        <ClipPath id={`${id}belowZero`}>
          <Rect y={baselineY} width={width} height={height} />
        </ClipPath>
      </Defs>
      <Path d={areaPath} fill={`url(#${id}fill)`} />
      {hasZeroLine && (
        <>
          <Path d={areaPath} fill={colors.negative} fillOpacity={0.35} clipPath={`url(#${id}belowZero)`} />
          <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.textSecondary} strokeDasharray="3 4" />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectedIndex !== null && <Line x1={marker.x} x2={marker.x} y1={0} y2={height} stroke={colors.inputBorder} />}
      <Circle cx={marker.x} cy={marker.y} r={3.5} fill={colors[color]} />
    </>
  );
}
