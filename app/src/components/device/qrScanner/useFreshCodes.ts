import {useRef} from 'react';

const OUT_OF_SIGHT_MS = 2000;

/** A camera sees one code in frame after frame. It counts again only after being out of sight. */
export function useFreshCodes(
  onCode: (text: string) => void,
): (text: string) => void {
  const last = useRef({text: '', seenAt: 0});
  return text => {
    const seenAt = performance.now();
    const stillInView =
      text === last.current.text &&
      seenAt - last.current.seenAt < OUT_OF_SIGHT_MS;
    last.current = {text, seenAt};
    if (!stillInView) onCode(text);
  };
}
