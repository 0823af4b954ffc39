import { getForecastKey, MONTH_COUNTS } from './forecastQuery';
import { getForecast } from '../../services/api/forecast';

export const forecastRoutes = [
  {
    name: 'Forecast',
    path: 'forecast',
    prefetch: Object.fromEntries(
      MONTH_COUNTS.map((monthCount) => [getForecastKey(monthCount), () => getForecast(monthCount)]),
    ),
    getComponent: () => require('./ForecastScreen').ForecastScreen,
  },
  { name: 'PlannedEntry', getComponent: () => require('./PlannedEntryScreen').PlannedEntryScreen },
];
