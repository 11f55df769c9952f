import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLOURS } from '@/constants/theme';
import { PaletteContext } from '@/src/hooks/usePalette';
import { usePreference } from '@/src/hooks/usePreference';
import { useTranslate } from '@/src/hooks/useTranslate';
import { host } from '@/src/shell/host';

import { TextScale } from './base/room';
import { TokenScope } from './TokenScope';

export function ThemeFrame({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslate();
  const [theme] = usePreference('theme');
  const ofSystem = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const dark = (theme === 'system' ? ofSystem : theme) === 'dark';
  const palette = dark ? COLOURS.dark : COLOURS.light;
  const { page, ink, rule, danger } = palette;

  useEffect(() => host.applyLook({ theme, dark, language: t.language, title: t('app.name') }), [theme, dark, t]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider
        value={{
          ...DefaultTheme,
          dark,
          colors: { primary: ink, background: page, card: page, text: ink, border: rule, notification: danger },
        }}
      >
        <StatusBar style={dark ? 'light' : 'dark'} />
        <TextScale value={fontScale}>
          <TokenScope>{children}</TokenScope>
        </TextScale>
      </ThemeProvider>
    </PaletteContext>
  );
}
