import {useEffect, useState} from 'react';
import {useOutbox} from '@/context/Outbox';
import {isCounted} from '@/services/outbox/contents';
import type {OutboxItem} from '@/services/outbox/format';

const BRIEF_MS = 4000;

/**
 * The commands that are on their way for the usual moment after Save, and none once any is held up.
 * A notice that came and went for that moment would move the rows under the owner's finger.
 */
export function useBrieflyUnsent(): readonly OutboxItem[] {
  const {items} = useOutbox();
  const any = items.length > 0;
  const [heldUp, setHeldUp] = useState(any);
  useEffect(() => {
    const timer = setTimeout(() => setHeldUp(any), any ? BRIEF_MS : 0);
    return () => clearTimeout(timer);
  }, [any]);
  const smooth = items.every(item => isCounted(item) && !item.lastError);
  return smooth && !heldUp ? items : [];
}
