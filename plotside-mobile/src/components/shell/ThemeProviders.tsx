import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_500Medium } from '@expo-google-fonts/google-sans/500Medium';
import { GoogleSans_700Bold } from '@expo-google-fonts/google-sans/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEME } from '../../constants/paper-theme';
import { FONT_FAMILIES } from '../../constants/typography';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: GoogleSans_400Regular,
  [FONT_FAMILIES.medium]: GoogleSans_500Medium,
  [FONT_FAMILIES.bold]: GoogleSans_700Bold,
};

/** Renders `children` once the fonts have loaded. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <PaperProvider theme={PAPER_THEME}>{children}</PaperProvider>
    </GestureHandlerRootView>
  );
}
