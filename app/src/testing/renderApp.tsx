import {afterEach} from '@jest/globals';
import {timeoutManager} from '@tanstack/react-query';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {App} from '../../App';
import {eraseCredentials} from '../services/credentials';
import {cacheShelf, deviceShelf, unsentShelf} from '../services/shelves';
import {STAND_IN_CODE, standIns} from './standIns';

configure({asyncUtilTimeout: 20_000});

// The cache's clean-up timers would keep Jest waiting for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearTimeout,
  clearInterval,
});

export const seen = text => screen.findByText(text);

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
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
