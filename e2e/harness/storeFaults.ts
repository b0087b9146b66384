import type {Page, Request, Route} from '@playwright/test';

/** What can become of a phone's next save to an address. Reads of it go through. */
export function faultsOn(page: Page, address: string) {
  function onNextWrite(handle: (route: Route) => Promise<void>) {
    let spent = false;
    return page.route(address, route => {
      if (spent || route.request().method() === 'GET') return route.fallback();
      spent = true;
      return handle(route);
    });
  }
  return {
    /** The server carries it out, and no answer comes back, or only a proxy's. */
    loseReply: (status?: number) =>
      onNextWrite(async route => {
        await route.fetch();
        await (status
          ? route.fulfill({status, body: 'Bad Gateway'})
          : route.abort());
      }),
    /** The phone gives up on it, and it reaches the server when the returned function is called. */
    async hang() {
      let request: Request;
      await onNextWrite(route => {
        request = route.request();
        return route.abort();
      });
      return async () => (await page.request.fetch(request)).status();
    },
    /** It is answered once `release` is called. */
    async holdReply() {
      let arrive, release;
      const arrived = new Promise(done => (arrive = done));
      const released = new Promise(done => (release = done));
      await onNextWrite(async route => {
        const response = await route.fetch();
        arrive();
        await released;
        await route.fulfill({response});
      });
      return {arrived, release};
    },
  };
}

/** Leaves the event stream hanging, so that the phone's copies go stale. */
export async function stopEvents(page: Page) {
  await page.route('**/events', () => {});
  await page.reload();
}
