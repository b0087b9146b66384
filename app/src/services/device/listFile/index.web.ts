import {chooseFile} from '../chooseFile.web';
import type {PickListFile} from './types';

export const pickListFile: PickListFile = async () => {
  const file = await chooseFile({accept: '.xlsx,.xls,.csv,.tsv,.txt'});
  return file ? {name: file.name, bytes: file.size, part: file} : null;
};
