import {afterEach, beforeAll, expect} from '@jest/globals';
import {timeoutManager} from '@tanstack/react-query';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {eraseCredentials} from '@/services/credentials';
import {cacheShelf, deviceShelf, unsentShelf} from '@/services/shelves';
import {App} from '../../App';
import {STAND_IN_CODE, standIns} from './standIns';

configure({asyncUtilTimeout: 20_000});

// The whole app moves on its own timers and promises, and tests wait for what it shows.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The cache's clean-up timers would keep Jest waiting for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout,
  clearInterval,
});

/** Text outside <Text>, which a browser shows and a phone does not. */
function strayText(node): string[] {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return node.children.flatMap(strayText);
}

export async function seen(text) {
  const found = await screen.findByText(text);
  expect(strayText(screen.UNSAFE_root)).toEqual([]);
  return found;
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export async function choose(name) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The whole app over the stand-ins, at Sign-in. */
export function renderApp(book?) {
  const server = standIns(book);
  render(<App backend={server.backend} />);
  return server;
}

export async function signIn(code = STAND_IN_CODE) {
  await type('E-mail address', 'sara@example.com');
  await press('Send code');
  await type('Code', code);
  await press('Sign in');
}

afterEach(async () => {
  await Promise.all([
    eraseCredentials(),
    ...[cacheShelf, deviceShelf, unsentShelf].map(shelf => shelf.clear()),
  ]);
});
