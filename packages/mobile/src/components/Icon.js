import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../hooks/useTheme';

// Ionicons has no farm subjects, so these come from MaterialCommunityIcons.
const FARM_ICONS = new Set([
  'barn',
  'car-pickup',
  'coffee',
  'corn',
  'cow',
  'factory',
  'gas-station',
  'gavel',
  'sack',
  'seed',
  'sprout',
  'tractor-variant',
  'truck-outline',
]);

/** A decorative icon. `color` is a colour token. */
export function Icon({ name, size = 22, color = 'accentText' }) {
  const { colors } = useTheme();
  const IconFamily = FARM_ICONS.has(name) ? MaterialCommunityIcons : Ionicons;
  return <IconFamily name={name} size={size} color={colors[color]} aria-hidden />;
}
