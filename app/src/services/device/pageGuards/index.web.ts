import type {PageGuard} from './types';

export const askBeforeUnload: PageGuard = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

const CONTROLS = 'button, [role=button], [role=radio], [role=tab]';
const PARTS_OF_A_TAP = ['mousedown', 'click'] as const;

/** Screens change at once here, so the second half of a double tap would press whatever took the button's place. */
export const dropStrayTaps: PageGuard = () => {
  let pressed: Element | null = null;

  function sift(event: MouseEvent): void {
    const target = event.target as Element;
    if (event.detail === 1) pressed = target.closest(CONTROLS);
    else if (event.detail === 2 && pressed && !pressed.contains(target)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  PARTS_OF_A_TAP.forEach(part => window.addEventListener(part, sift, true));
  return () =>
    PARTS_OF_A_TAP.forEach(part =>
      window.removeEventListener(part, sift, true),
    );
};
