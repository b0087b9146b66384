import {afterEach, expect, jest, test} from '@jest/globals';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import Contacts from 'react-native-contacts';
import {request} from 'react-native-permissions';
import {contactSource} from '@/services/device/contacts';
import {
  backToIos,
  onAndroid,
  userAnswers,
} from '@/services/device/testing/phone';
import {madeUpAccount, madeUpStore, madeUpUser} from '@/testing/madeUp';
import {press, renderApp, seen, signIn, type} from '@/testing/renderApp';

jest.mock('@react-native-documents/picker', () => ({}));

const numbers = (...all) => all.map(number => ({label: 'mobile', number}));
jest.mocked(Contacts.getAllWithoutPhotos).mockResolvedValue([
  {
    displayName: 'Salem Demo',
    phoneNumbers: numbers('6000 0001', '60000001'),
    note: 'Private',
  },
  {
    givenName: 'Mona',
    familyName: 'Demo',
    phoneNumbers: numbers('+965 6000 0002', '6000 0003'),
  },
  {givenName: '', company: 'Demo Clinic', phoneNumbers: []},
  {displayName: null, phoneNumbers: numbers('112')},
]);
afterEach(backToIos);

test('Android is asked for reading alone, and each number is listed once', async () => {
  onAndroid();
  expect(await contactSource.read()).toEqual([
    {name: 'Demo Clinic', phone: ''},
    {name: 'Mona Demo', phone: '+965 6000 0002'},
    {name: 'Mona Demo', phone: '6000 0003'},
    {name: 'Salem Demo', phone: '60000001'},
  ]);
  expect(jest.mocked(request).mock.calls).toEqual([
    ['android.permission.READ_CONTACTS'],
  ]);
});

test('permission is asked on first use, and only those picked are sent', async () => {
  const {backend} = renderApp({
    user: madeUpUser({displayName: 'Omar Demo', roles: ['owner']}),
    store: madeUpStore(),
    accounts: [madeUpAccount()],
  });
  const addImport = jest.fn(async ({id}) => ({
    id,
    created: 2,
    added: 2,
    skipped: 0,
    total: '0.000',
    state: 'done',
  }));
  Object.assign(backend.open(), {addImport, imports: async () => []});
  await signIn();
  await seen('Khaled Demo');
  fireEvent.press(screen.getByText('Settings'));
  await seen('From contacts');
  expect(request).not.toHaveBeenCalled();

  userAnswers('blocked');
  await press(/^From contacts/);
  await seen(/allow the app to read them/);
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();

  userAnswers('limited');
  await press('Try again');
  fireEvent.press(await screen.findByRole('checkbox', {name: /Salem/}));
  await type('Search contacts', '0002');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Next (2)');
  await press('Add 2 customers');
  await waitFor(() => expect(addImport).toHaveBeenCalled());
  expect(addImport.mock.calls[0][0].rows).toMatchObject([
    {name: 'Salem Demo', phone: '+96560000001', privateNote: null},
    {name: 'Mona Demo', phone: '+96560000002'},
  ]);
});
