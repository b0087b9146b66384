/** Makes `count` calls at once. */
export const times = <Result>(
  count: number,
  call: (index: number) => Promise<Result>,
) => Promise.all(Array.from({length: count}, (_, index) => call(index)));
