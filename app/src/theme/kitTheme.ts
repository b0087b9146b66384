import {
  createTheme,
  type CreateThemeOptions,
} from '@rneui/themed/dist/config/ThemeProvider';
import {CARD_SHADOW, COLUMN_WIDTH, RADIUS, space, TOUCH} from './metrics';
import type {Palette} from './palette';

/** React Native Elements in our look. */
export function kitTheme(palette: Palette): CreateThemeOptions {
  const colors = {
    primary: palette.brand,
    background: palette.card,
    white: palette.card,
    black: palette.text,
    grey3: palette.ink.neutral,
    divider: palette.line,
    error: palette.ink.danger,
  };
  return createTheme({
    mode: palette.dark ? 'dark' : 'light',
    lightColors: colors,
    darkColors: colors,
    components: {
      Card: {
        containerStyle: {
          margin: 0,
          padding: space.lg,
          borderWidth: 0,
          borderRadius: RADIUS,
          elevation: 0,
          shadowOpacity: 0,
          boxShadow: CARD_SHADOW,
        },
        wrapperStyle: {gap: space.md},
      },
      Input: {
        renderErrorMessage: false,
        containerStyle: {paddingHorizontal: 0},
        inputContainerStyle: {
          minHeight: TOUCH + space.xs,
          borderWidth: 1,
          borderRadius: RADIUS,
          backgroundColor: palette.well,
        },
        leftIconContainerStyle: {
          paddingRight: 0,
          marginStart: space.md,
          marginVertical: 0,
        },
        rightIconContainerStyle: {
          paddingRight: 0,
          marginVertical: 0,
          height: 'auto',
        },
      },
      ListItem: {
        pad: space.md,
        containerStyle: {
          padding: 0,
          minHeight: TOUCH,
          backgroundColor: 'transparent',
        },
      },
      Overlay: {
        overlayStyle: {
          width: '90%',
          maxWidth: COLUMN_WIDTH - 4 * space.xl,
          maxHeight: '90%',
          padding: 0,
          // A dark backdrop hardly sets a dark dialog off.
          outlineWidth: palette.dark ? 1 : 0,
          outlineStyle: 'solid',
          outlineColor: palette.line,
          borderRadius: RADIUS,
          backgroundColor: palette.card,
        },
        backdropStyle: {backgroundColor: 'rgba(0, 0, 0, 0.55)'},
      },
    },
  });
}
