import {useLayoutEffect, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useReader} from '../context/Reader';

/** Sets the document too, since dialogs are drawn outside this view. */
export function Mirror(view: ViewProps): ReactNode {
  const {rtl, language} = useReader();
  const dir = rtl ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, {dir, lang: language});
  }, [dir, language]);
  return <View {...view} {...{dir}} />;
}
