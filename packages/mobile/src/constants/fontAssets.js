import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

import { fonts } from './theme';

export const fontAssets = {
  [fonts.regular]: SpaceGrotesk_400Regular,
  [fonts.medium]: SpaceGrotesk_500Medium,
  [fonts.bold]: SpaceGrotesk_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
