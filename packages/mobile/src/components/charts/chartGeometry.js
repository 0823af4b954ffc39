/** Leaves room for the end marker and the stroke. */
const CHART_INSET = 5;

/** Maps values to points that fill a width × height box. `getY` places any other value on the same scale. */
export function scaleValues(values, { width, height, includesZero = false }) {
  const range = includesZero ? [0, ...values] : values;
  const minValue = Math.min(...range);
  const valueSpan = Math.max(...range) - minValue;

  function getY(value) {
    const ratio = valueSpan === 0 ? 0.5 : (value - minValue) / valueSpan;
    return height - CHART_INSET - ratio * (height - 2 * CHART_INSET);
  }

  const stepWidth = (width - CHART_INSET - 1) / Math.max(1, values.length - 1);
  return { points: values.map((value, index) => ({ x: 1 + index * stepWidth, y: getY(value) })), getY };
}

export function buildLinePath(points, isStepped = false) {
  const [first, ...others] = points;
  return `M${first.x} ${first.y}${others.map(({ x, y }) => (isStepped ? `H${x}V${y}` : `L${x} ${y}`)).join('')}`;
}
