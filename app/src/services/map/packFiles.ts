import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** A text file of the bundled map pack. */
export function readPackText(file: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(`map/${file}`, 'utf8')
    : readFile(`${MainBundlePath}/map/${file}`, 'utf8');
}
