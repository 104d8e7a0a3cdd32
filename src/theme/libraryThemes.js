// The tokens in the shapes that React Navigation and Paper take.
import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
};

// Paper's DefaultTheme is its MD3LightTheme. Importing it by that name bundles all of Paper.
export const paperTheme = {
    ...PaperDefaultTheme,
    colors: { ...PaperDefaultTheme.colors, primary: colors.accent },
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
};
