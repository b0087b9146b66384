import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  savePreferences,
  type Preferences,
} from '@/services/preferences';
import {restoreServerClock} from '@/services/serverClock';
import {requiredContext} from './requiredContext';

interface Choice {
  preferences: Preferences;
  prefer(change: Partial<Preferences>): void;
}

const [Context, usePreferences] = requiredContext<Choice>(
  'PreferencesProvider',
);
export {usePreferences};

/** Shows nothing until the device's choices are read, so the first screen is already right. */
export function PreferencesProvider({children}: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    Promise.all([readPreferences(), restoreServerClock()]).then(
      ([saved]) => setPreferences(saved),
      () => setPreferences(DEFAULT_PREFERENCES),
    );
  }, []);

  const choice = useMemo<Choice | undefined>(
    () =>
      preferences && {
        preferences,
        prefer(change) {
          const next = {...preferences, ...change};
          setPreferences(next);
          // Unsaved, the choice still holds until the app closes.
          savePreferences(next).catch(() => {});
        },
      },
    [preferences],
  );

  return choice && <Context value={choice}>{children}</Context>;
}
