import {
  createContext,
  createElement,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

/** The screen, or a modal. Either presents one modal at a time. */
const Presenter = createContext({presenting: false});

/** A modal that throws where iOS would freeze, and reports its dismissal as iOS does. */
export function IosModal({visible = true, onDismiss, children, ...props}) {
  const presenter = useContext(Presenter);
  const [own] = useState({presenting: false});

  useLayoutEffect(() => {
    if (!visible) return;
    if (presenter.presenting)
      throw new Error('A modal was opened before another had closed');
    presenter.presenting = true;
    return () => {
      void Promise.resolve().then(() => (presenter.presenting = false));
      if (own.presenting)
        throw new Error('A modal was closed beneath an open one');
    };
  }, [visible, presenter, own]);

  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return (
    visible && (
      <Presenter value={own}>
        {createElement('Modal', props, children)}
      </Presenter>
    )
  );
}
