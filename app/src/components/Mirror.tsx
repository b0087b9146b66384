import {useEffect, type ReactNode} from 'react';
import {I18nManager, View, type ViewProps} from 'react-native';
import {useLocalisation} from '@/context/Localisation';

/** Turns the layout at once, and sets the system's own parts for the next launch. */
export function Mirror({style, ...view}: ViewProps): ReactNode {
  const {rtl} = useLocalisation();
  useEffect(() => {
    // Both, or an Arabic phone would mirror the app in English.
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
    I18nManager.swapLeftAndRightInRTL(false);
  }, [rtl]);
  const direction = rtl ? 'rtl' : 'ltr';
  return <View {...view} style={[style, {direction}]} />;
}
