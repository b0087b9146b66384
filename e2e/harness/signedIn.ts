/** One IndexedDB database of one store, as a browser context's `storageState` takes it. */
const database = (name, store, values) => ({
  name,
  version: 1,
  stores: [
    {
      name: store,
      autoIncrement: false,
      indexes: [],
      records: Object.entries(values).map(([key, value]) => ({
        key,
        value: JSON.stringify(value),
      })),
    },
  ],
});

/** What a browser holds just after signing in with that reply. */
export function signedInState(server, {user, side, ...tokens}) {
  const credentials = {...tokens, server, userId: user.id};
  const preferences = {role: side, locale: user.locale};
  const indexedDB = [
    database('credit-book-secrets', 'secrets', {credentials}),
    database('cache', 'entries', {'signed-in-user': user}),
    database('device', 'entries', {preferences}),
  ];
  return {
    cookies: [],
    origins: [{origin: server, localStorage: [], indexedDB}],
  };
}
