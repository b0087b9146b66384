import type {ReactNode} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Column} from './src/components/Column';
import {CrashGuard} from './src/components/CrashGuard';
import {LookProvider} from './src/context/Look';
import {OutboxProvider} from './src/context/Outbox';
import {PreferencesProvider} from './src/context/Preferences';
import {PromptsProvider} from './src/context/Prompts';
import {ReaderProvider} from './src/context/Reader';
import {SessionProvider} from './src/context/Session';
import {SignedIn, SignedOut} from './src/navigation';
import {httpBackend, type Backend} from './src/services/backend';

export function App({backend = httpBackend}: {backend?: Backend}): ReactNode {
  return (
    <SafeAreaProvider>
      <PreferencesProvider>
        <ReaderProvider>
          <LookProvider>
            <Column>
              <CrashGuard>
                <PromptsProvider>
                  <SessionProvider backend={backend} signedOut={<SignedOut />}>
                    <OutboxProvider>
                      <SignedIn />
                    </OutboxProvider>
                  </SessionProvider>
                </PromptsProvider>
              </CrashGuard>
            </Column>
          </LookProvider>
        </ReaderProvider>
      </PreferencesProvider>
    </SafeAreaProvider>
  );
}
