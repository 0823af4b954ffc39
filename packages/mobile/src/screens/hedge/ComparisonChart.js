import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';

import { formatSymbolPrice, getSignColor } from './formatHedge';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { buildLinePath, scaleValues } from '../../components/charts/chartGeometry';
import { SectionHeader } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { formatCents } from '../../utils/formatNumber';

const CHART_HEIGHT = 120;
const LINE_STYLES = {
  hedged: { color: 'accentText', strokeWidth: 3 },
  unhedged: { color: 'textSecondary', strokeWidth: 2, strokeDasharray: '5 4' },
};

/** The revenue or cost across the quote's scenarios, with and without the hedge. */
export function ComparisonChart({ hedge }) {
  const { t } = useTranslation();
  const { scenarios, lockedPrice, lockedValueCents } = hedge.quote;
  const [lowest, highest] = [scenarios[0], scenarios[scenarios.length - 1]];
  const axisPrices = [lowest.marketPrice, lockedPrice, highest.marketPrice];
  const summary = t('hedge.chart.summary', {
    locked: formatCents(lockedValueCents),
    lowest: formatCents(lowest.marketValueCents),
    highest: formatCents(highest.marketValueCents),
  });

  return (
    <Card>
      <SectionHeader title={t(`hedge.chart.title.${hedge.direction}`)} />
      <ChartFrame
        height={CHART_HEIGHT}
        summary={summary}
        axisLabels={axisPrices.map((price) => formatSymbolPrice(hedge.underlying, price))}
      >
        {(width) => <ComparisonPlot width={width} extremes={[lowest, highest]} lockedValueCents={lockedValueCents} />}
      </ChartFrame>
      <Row aria-hidden isWrapping gap="lg">
        {Object.keys(LINE_STYLES).map((series) => (
          <Row key={series} gap="sm">
            <Svg width={14} height={4}>
              <SeriesLine series={series} start={{ x: 0, y: 2 }} end={{ x: 14, y: 2 }} />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {t(`hedge.chart.${series}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function ComparisonPlot({ width, extremes, lockedValueCents }) {
  const { colors } = useTheme();
  const marketValues = extremes.map((scenario) => scenario.marketValueCents);
  const { points, getY } = scaleValues(marketValues, { width, height: CHART_HEIGHT });
  const [start, end] = points;
  const lockedY = getY(lockedValueCents);
  const intersection = { x: (start.x + end.x) / 2, y: lockedY };

  return (
    <>
      {points.map((point, index) => (
        <Path
          key={index}
          d={buildLinePath([intersection, point, { x: point.x, y: lockedY }])}
          fill={colors[getSignColor(extremes[index].resultCents)]}
          fillOpacity={0.16}
        />
      ))}
      <SeriesLine series="unhedged" start={start} end={end} />
      <SeriesLine series="hedged" start={{ x: start.x, y: lockedY }} end={{ x: end.x, y: lockedY }} />
    </>
  );
}

function SeriesLine({ series, start, end }) {
  const { colors } = useTheme();
  const { color, ...strokeProps } = LINE_STYLES[series];
  return <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={colors[color]} {...strokeProps} />;
}
