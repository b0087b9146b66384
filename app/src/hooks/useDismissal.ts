import {useRef, useState} from 'react';
import {Platform} from 'react-native';

export interface Dismissal {
  /** Props for the `Dialog`. */
  dialog: {hidden: boolean; onHidden(): void};
  /** Resolves once another modal may open or close. */
  stepAside(): Promise<void>;
  comeBack(): void;
}

/** iOS freezes if a modal opens or closes while another is still on its way out. */
export function useDismissal(): Dismissal {
  const [hidden, setHidden] = useState(false);
  const waiting = useRef<() => void>(null);
  return {
    dialog: {hidden, onHidden: () => waiting.current?.()},
    stepAside: () =>
      new Promise(resolve => {
        if (Platform.OS !== 'ios') return resolve();
        waiting.current = resolve;
        setHidden(true);
      }),
    comeBack: () => setHidden(false),
  };
}
