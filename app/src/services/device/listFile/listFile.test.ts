import {pick} from '@react-native-documents/picker';
import {pickListFile} from '.';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

test('a picked file is uploaded by its address', async () => {
  pick.mockResolvedValue([{uri: 'content://7', name: 'دفتر.csv', size: 90}]);
  expect(await pickListFile()).toMatchObject({
    name: 'دفتر.csv',
    bytes: 90,
    part: {uri: 'content://7'},
  });
});

test('closing the picker is no failure, and anything else is', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickListFile()).toBeNull();
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(pickListFile()).rejects.toBeDefined();
});
