import {useEffect, useEffectEvent} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardFormProps} from './types';

// A provider's form needs its own cookies. A form on the app's origin must not reach the app's storage.
const sandboxFor = (url: string) =>
  new URL(url, window.location.href).origin === window.location.origin
    ? 'allow-forms allow-scripts'
    : 'allow-forms allow-scripts allow-same-origin';

export function CardForm({
  url,
  title,
  onError,
  style,
}: CardFormProps): ReactElement {
  const fail = useEffectEvent(onError);

  // A browser hides a frame's load failures; having no connection is the one it shows.
  useEffect(() => {
    if (!navigator.onLine) fail();
  }, [url]);

  return (
    <View style={[styles.holder, style]}>
      <iframe
        src={url}
        title={title}
        sandbox={sandboxFor(url)}
        referrerPolicy="no-referrer"
        style={frame}
      />
    </View>
  );
}

const frame: CSSProperties = {flex: 1, width: '100%', border: 0};
const styles = StyleSheet.create({holder: {flex: 1}});
