import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {CardFormProps} from './types';

// A bank's own check may be on any secure site, and its frames may be inline.
const origins = ['https://*', 'about:*', ...(__DEV__ ? ['http://*'] : [])];

export function CardForm({
  url,
  title,
  onError,
  style,
}: CardFormProps): ReactElement {
  const fail = () => onError();
  return (
    <WebView
      source={{uri: url}}
      accessibilityLabel={title}
      containerStyle={style}
      originWhitelist={origins}
      incognito
      startInLoadingState
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
