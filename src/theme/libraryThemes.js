// The tokens in the shapes that React Navigation and Paper take.
import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
};

export const paperTheme = {
    ...MD3LightTheme,
    colors: { ...MD3LightTheme.colors, primary: colors.accent },
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
};
