import type {Page} from '@playwright/test';

/** What a screen gets wrong for thumbs, screen readers and narrow phones. */
export function accessFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROLS =
      'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]';
    const shown = element =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true], [inert]');
    const faults = [];
    for (const control of [...document.querySelectorAll(CONTROLS)].filter(
      shown,
    )) {
      const name = (control.ariaLabel ?? control.textContent)
        .replace(/[\ue000-\uf8ff]/g, '')
        .trim();
      const {width, height} = control.getBoundingClientRect();
      if (!name) faults.push(`unlabelled: ${control.outerHTML.slice(0, 120)}`);
      if (Math.min(width, height) < 43.5)
        faults.push(`${width}×${height}: ${name}`);
    }
    const scrollsSideways = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    for (const text of [...document.querySelectorAll('[dir=auto]')].filter(
      shown,
    )) {
      const {left, right} = text.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
        faults.push(`off screen: ${text.textContent}`);
    }
    return faults;
  });
}
