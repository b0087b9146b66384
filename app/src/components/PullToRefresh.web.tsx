import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import {usePalette} from '@/context/Look';

/** How far the list must give, which is half as far as the finger moves. */
const REACH = 48;

/** The browser's own control draws nothing. This one is the first child of the element that scrolls. */
export function PullToRefresh({
  refreshing,
  onRefresh,
}: RefreshControlProps): ReactNode {
  const palette = usePalette();
  const own = useRef<View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller = (own.current as unknown as HTMLElement).parentElement!;
    const listening = new AbortController();
    const on = (
      type: `touch${'start' | 'move' | 'end' | 'cancel'}`,
      listener: (y: number) => void,
    ): void =>
      scroller.addEventListener(
        type,
        event => listener(event.changedTouches[0]?.clientY ?? 0),
        {
          passive: true,
          signal: listening.signal,
        },
      );
    let from: number | null = null;
    const reach = (y: number): number =>
      from === null || scroller.scrollTop > 0
        ? 0
        : Math.min(REACH, Math.max(0, y - from) / 2);

    // Or the browser reloads the whole page as well.
    scroller.style.overscrollBehaviorY = 'contain';
    on('touchstart', y => (from = scroller.scrollTop <= 0 ? y : null));
    on('touchmove', y => setPulled(reach(y)));
    on('touchcancel', () => setPulled(0));
    on('touchend', y => {
      if (reach(y) === REACH) refresh();
      setPulled(0);
    });
    return () => listening.abort();
  }, []);

  const height = refreshing ? REACH : pulled;
  return (
    <View
      ref={own}
      aria-hidden
      style={[styles.gap, {height, opacity: height / REACH}]}>
      {height > 0 && <ActivityIndicator color={palette.ink.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {justifyContent: 'center', overflow: 'hidden'},
});
