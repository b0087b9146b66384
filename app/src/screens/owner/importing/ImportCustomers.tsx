import {lazy, Suspense, type ReactNode} from 'react';
import {CrashGuard} from '@/components/CrashGuard';
import {Waiting} from '@/components/States';
import type {BookScreenProps} from '@/navigation/routes';

const ImportFlow = lazy(() => import('./ImportFlow'));

export function ImportCustomers({
  route,
}: BookScreenProps<'ImportCustomers'>): ReactNode {
  return (
    <CrashGuard>
      <Suspense fallback={<Waiting />}>
        <ImportFlow
          key={JSON.stringify(route.params)}
          people={route.params?.people}
        />
      </Suspense>
    </CrashGuard>
  );
}
