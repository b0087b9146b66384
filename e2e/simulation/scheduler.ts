/** Mulberry32: the same seed gives the same run. */
export function randomFrom(seed: number) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (count: number) => Math.floor(next() * count);
  return {
    below,
    chance: (odds: number) => next() < odds,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
export type Random = ReturnType<typeof randomFrom>;

const settle = () => new Promise(resolve => setImmediate(resolve));

/** Every read, write, request, reply, message and timer waits here, and they happen one at a time in a seeded order. */
export class Scheduler {
  private waiting = new Set<{owner: object; run(): unknown}>();
  private dead = new WeakSet<object>();

  constructor(private random: Random) {}

  /** Returns what cancels it. */
  later(owner: object, run: () => unknown) {
    const task = {owner, run};
    if (!this.dead.has(owner)) this.waiting.add(task);
    return () => void this.waiting.delete(task);
  }

  /** Never settles if its owner is killed first. */
  turn<Result>(owner: object, work: () => Result | Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      this.later(owner, () => (async () => work())().then(resolve, reject));
    });
  }

  kill(owner: object) {
    this.dead.add(owner);
    for (const task of this.waiting)
      if (task.owner === owner) this.waiting.delete(task);
  }

  /** False when nothing is left to happen. */
  async step() {
    await settle();
    const task = this.random.pick([...this.waiting]);
    if (!task) return false;
    this.waiting.delete(task);
    await task.run();
    await settle();
    return true;
  }

  async runUntil(done: () => boolean, afterEach = () => {}) {
    for (let steps = 0; !done() && (await this.step()); steps++) {
      afterEach();
      if (steps > 20_000) throw new Error('It never comes to rest');
    }
  }
}
