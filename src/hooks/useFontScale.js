import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/tokens';

/** The factor by which the device's text size setting scales the app's text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
