import {afterEach, expect, test} from '@jest/globals';
import {screen, within} from '@testing-library/react-native';
import {KeyboardAvoidingView} from 'react-native';
import {backToIos, onAndroid} from '@/services/device/testing/phone';
import {madeUpUser} from '@/testing/madeUp';
import {press, renderApp, signIn, type} from '@/testing/renderApp';

afterEach(backToIos);

test('on Android, a field that is not for words runs left to right', async () => {
  onAndroid();
  renderApp();
  expect(await screen.findByLabelText('E-mail address')).toHaveStyle({
    direction: 'ltr',
  });
});

// Android does not shrink an edge-to-edge modal, and the screen's own avoiding view is outside it.
async function expectClearOfKeyboard(label) {
  const field = await screen.findByLabelText(label);
  const avoiding = within(screen.UNSAFE_getByType('Modal')).UNSAFE_getByType(
    KeyboardAvoidingView,
  );
  expect(avoiding.props.behavior).toMatch(/padding|height/);
  expect(within(avoiding).getByLabelText(label)).toBe(field);
}

test('the Server dialog makes way for the keyboard', async () => {
  renderApp();
  await press(/^Server/);
  await expectClearOfKeyboard('Server address');
});

test('the pin picker makes way for the keyboard', async () => {
  renderApp({user: madeUpUser({displayName: 'Omar Demo', roles: ['owner']})});
  await signIn();
  await type('Shop name', 'Demo Grocery');
  await press('Continue');
  await press('Open the map');
  await expectClearOfKeyboard(/^Search for an area/);
});
