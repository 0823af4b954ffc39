import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { fonts } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const AXIS_HEIGHT = 22;
const TOP_INSET = 4;
const BAR_GAP = 2;
const MAX_BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 2;
// The share of a group's width that its bars fill.
const BAR_WIDTH_RATIO = 0.7;
const MIN_AXIS_LABEL_WIDTH = 26;
const BAR_LABEL_HEIGHT = 22;

/**
 * Vertical bars for values of zero or more, in labelled groups of one bar or several.
 *
 * @param {object} props
 * @param {{label: string, bars: {value: number, color: string, label?: string, labelColor?: string}[]}[]} props.groups
 *   Colours are colour tokens. `labelColor` applies where the label fits inside its bar.
 * @param {string} props.summary What the chart shows, in words.
 * @param {number} [props.referenceValue] Drawn as a dashed line across the bars.
 */
export function BarChart({ groups, summary, referenceValue, height = 130 }) {
  return (
    <ChartFrame height={height} summary={summary}>
      {(width) => <BarPlot groups={groups} referenceValue={referenceValue} width={width} height={height} />}
    </ChartFrame>
  );
}

function BarPlot({ groups, referenceValue, width, height }) {
  const { colors } = useTheme();
  const baselineY = height - AXIS_HEIGHT;
  const maxValue = Math.max(referenceValue ?? 0, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value)));
  const getHeight = (value) => (value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * (baselineY - TOP_INSET)) : 0);
  const groupWidth = width / groups.length;
  const axisLabelStride = Math.ceil(MIN_AXIS_LABEL_WIDTH / groupWidth);
  const referenceY = baselineY - getHeight(referenceValue);

  return (
    <>
      {groups.map(({ label, bars }, groupIndex) => {
        const centerX = (groupIndex + 0.5) * groupWidth;
        const barStep = Math.min(MAX_BAR_WIDTH + BAR_GAP, (groupWidth * BAR_WIDTH_RATIO) / bars.length + BAR_GAP);
        return (
          <G key={groupIndex}>
            {bars.map((bar, barIndex) => (
              <Bar
                key={barIndex}
                {...bar}
                centerX={centerX + (barIndex - (bars.length - 1) / 2) * barStep}
                baselineY={baselineY}
                width={barStep - BAR_GAP}
                height={getHeight(bar.value)}
              />
            ))}
            {groupIndex % axisLabelStride === 0 && (
              <ChartLabel text={label} x={centerX} y={height - 5} color="textSecondary" />
            )}
          </G>
        );
      })}
      {referenceValue > 0 && (
        <Line x1={0} x2={width} y1={referenceY} y2={referenceY} stroke={colors.text} strokeDasharray="4 4" />
      )}
    </>
  );
}

function Bar({ color, label, labelColor = 'text', centerX, baselineY, width, height }) {
  const { colors } = useTheme();
  const isLabelInside = height >= BAR_LABEL_HEIGHT;
  const labelY = baselineY - 7 - (isLabelInside ? 0 : height);
  return (
    <>
      <Rect
        x={centerX - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        rx={width / 6}
        fill={colors[color]}
      />
      {label && <ChartLabel text={label} x={centerX} y={labelY} color={isLabelInside ? labelColor : 'text'} isBold />}
    </>
  );
}

function ChartLabel({ text, x, y, color, isBold = false }) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={isBold ? 11 : 12}
      fontFamily={isBold ? fonts.bold : fonts.regular}
      fill={colors[color]}
    >
      {text}
    </SvgText>
  );
}
