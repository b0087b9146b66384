import {expect, jest, test} from '@jest/globals';
import Share from 'react-native-share';
import {shareText} from '.';

test('text goes to the share sheet, and closing the sheet is no failure', async () => {
  expect(await shareText('Receipt')).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Receipt',
    failOnCancel: false,
  });
  jest.mocked(Share.open).mockResolvedValueOnce({success: false, message: ''});
  expect(await shareText('Receipt')).toBe('cancelled');
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('No app'));
  expect(await shareText('Receipt')).toBe('failed');
});
