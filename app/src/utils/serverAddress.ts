import {plainTyping, type Parsed} from '@credit-book/core';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~-]*)*)$/i;
/** The last is the Android emulator's name for its host. */
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\]|10\.0\.2\.2)$/;

/** A server's address in one spelling, since unsent entries are filed under it. */
export function parseServerAddress(
  text: string,
): Parsed<string, 'invalid_server' | 'needs_https'> {
  const [, typedScheme, typedHost, port = '', path = ''] =
    ADDRESS.exec(plainTyping(text)) ?? [];
  if (!typedHost) return {ok: false, reason: 'invalid_server'};
  const host = typedHost.toLowerCase();
  const local = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (local ? 'http' : 'https');
  if (scheme === 'http' && !local) return {ok: false, reason: 'needs_https'};
  const usualPort = scheme === 'http' ? ':80' : ':443';
  const base = path.replace(/(\/app)?\/*$/, '');
  return {
    ok: true,
    value: `${scheme}://${host}${port === usualPort ? '' : port}${base}`,
  };
}
