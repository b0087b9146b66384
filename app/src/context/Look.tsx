import {ThemeProvider} from '@rneui/themed/dist/config/ThemeProvider';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {kitTheme} from '@/theme/kitTheme';
import {darkPalette, lightPalette, type Palette} from '@/theme/palette';
import {usePreferences} from './Preferences';
import {requiredContext} from './requiredContext';

const [Context, usePalette] = requiredContext<Palette>('LookProvider');
export {usePalette};

export function LookProvider({children}: PropsWithChildren): ReactNode {
  const {appearance} = usePreferences().preferences;
  const device = useColorScheme();
  const palette =
    (appearance === 'system' ? device : appearance) === 'dark'
      ? darkPalette
      : lightPalette;
  const theme = useMemo(() => kitTheme(palette), [palette]);
  return (
    <Context value={palette}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </Context>
  );
}
