import {ESLint} from 'eslint';
import {expect, test} from 'vitest';
import {rootDir} from './paths';

const eslint = new ESLint({cwd: rootDir});
const CODE = `[1].toSorted();
Object.groupBy([], String);
structuredClone(1);
new TextDecoder();
new Intl.Segmenter();
new Intl.DateTimeFormat();`;

test.each([
  ['core/src/new.ts', [1, 2, 3, 4, 5]],
  ['app/src/screens/New.tsx', [1, 2, 3, 4, 5]],
  ['app/src/screens/New.web.tsx', []],
  ['server/src/new.ts', []],
])('in %s, lint refuses lines %j as beyond Hermes', async (filePath, lines) => {
  const [result] = await eslint.lintText(CODE, {filePath});
  expect(
    result!.messages
      .filter(({message}) => message.includes('Hermes'))
      .map(({line}) => line),
  ).toEqual(lines);
});
