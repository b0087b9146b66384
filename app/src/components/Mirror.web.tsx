import {useLayoutEffect, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useLocalisation} from '@/context/Localisation';

/** Sets the document too, since dialogs are drawn outside this view. */
export function Mirror(view: ViewProps): ReactNode {
  const {rtl, language} = useLocalisation();
  const dir = rtl ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, {dir, lang: language});
  }, [dir, language]);
  return <View {...view} {...{dir}} />;
}
