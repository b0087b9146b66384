import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {PickListFile} from './types';

// The system's picker needs no permission. It offers every file, since mail and chat apps
// give a CSV all sorts of types, and the server goes by the content.
export const pickListFile: PickListFile = async () => {
  try {
    const [{uri, name, size}] = await pick({mode: 'import'});
    // React Native streams the file that such an object names; the DOM's types do not know it.
    const part = {uri, name: 'list', type: 'application/octet-stream'};
    return {name: name ?? '', bytes: size, part: part as unknown as Blob};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
};
