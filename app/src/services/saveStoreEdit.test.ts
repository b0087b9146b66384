import {expect, jest, test} from '@jest/globals';
import {madeUpStore} from '@/testing/madeUp';
import {ApiError} from './http/ApiError';
import {saveStoreEdit} from './saveStoreEdit';

const base = madeUpStore({version: 1});
const edit = {base, tries: [], mine: {...base, name: 'Mine'}};

/** A server that refuses an old version, as ours does. */
function serverWith(change) {
  const server = {
    store: base,
    change: more =>
      void (server.store = {
        ...server.store,
        ...more,
        version: server.store.version + 1,
      }),
    ownStore: async () => server.store,
    async saveStore(request) {
      if (request.version !== server.store.version)
        throw new ApiError('stale_version', 409);
      server.change(request);
      return server.store;
    },
  };
  server.change(change);
  return server;
}

test('an unseen save of another part is kept without a question', async () => {
  const settle = jest.fn();
  const saved = await saveStoreEdit(
    serverWith({hours: '24/7'}),
    edit,
    base,
    settle,
  );
  expect(saved).toMatchObject({name: 'Mine', hours: '24/7', version: 3});
  expect(settle).not.toHaveBeenCalled();
});

test('saving again after a lost reply asks nothing', async () => {
  const settle = jest.fn();
  expect(
    await saveStoreEdit(serverWith({name: 'Mine'}), edit, base, settle),
  ).toMatchObject({name: 'Mine'});
  expect(settle).not.toHaveBeenCalled();
});

test('a name typed back after a lost reply is stored, from a copy that never saw the first', async () => {
  const back = {base, tries: [edit.mine], mine: base};
  const settle = jest.fn();
  const saved = await saveStoreEdit(
    serverWith({name: 'Mine'}),
    back,
    base,
    settle,
  );
  expect(saved.name).toBe(base.name);
  expect(settle).not.toHaveBeenCalled();
});

test('a choice is not asked for again after an unrelated save', async () => {
  const server = serverWith({name: 'Theirs'});
  const settle = jest.fn(async ({clashes}) => {
    server.change({listed: false});
    return [clashes[0].id];
  });
  expect(await saveStoreEdit(server, edit, base, settle)).toMatchObject({
    name: 'Theirs',
    listed: false,
  });
  expect(settle).toHaveBeenCalledTimes(1);
});

test('backing out of a clash saves nothing', async () => {
  const server = serverWith({name: 'Theirs'});
  expect(await saveStoreEdit(server, edit, base, async () => null)).toBeNull();
  expect(server.store).toMatchObject({name: 'Theirs', version: 2});
});

test('a further save while the owner is choosing is shown too', async () => {
  const server = serverWith({name: 'Second'});
  const shown = [];
  const saved = await saveStoreEdit(server, edit, base, async ({theirs}) => {
    if (shown.push(theirs.name) === 1)
      server.change({name: 'Third', listed: false});
    return [];
  });
  expect(shown).toEqual(['Second', 'Third']);
  expect(saved).toMatchObject({name: 'Mine', listed: false});
});
