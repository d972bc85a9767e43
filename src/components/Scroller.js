import {createContext, useCallback, useContext, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';

import {space} from '../assets/theme';

const RevealContext = createContext(null);
const quietMs = 300;

const edgesOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) =>
      resolve({top, bottom: top + height}),
    ),
  );

/** How far to scroll so that `target` shows, its top first if it does not fit. */
const distanceTo = (target, frame) =>
  Math.min(
    target.top - space.l - frame.top,
    Math.max(target.bottom + space.l - frame.bottom, 0),
  );

/** A ScrollView in which a message can bring itself into view, with `useReveal`. */
const Scroller = ({children, ...props}) => {
  const scroller = useRef(null);
  const offset = useRef(0);
  const revealedAt = useRef(0);

  const reveal = useCallback(async (view) => {
    // Of several errors that appear together, the first is the one to see.
    if (Date.now() - revealedAt.current < quietMs) {
      return;
    }
    revealedAt.current = Date.now();
    const target = await edgesOf(view);
    const frame =
      scroller.current &&
      (await edgesOf(scroller.current.getNativeScrollRef()));
    scroller.current?.scrollTo({
      y: Math.max(offset.current + distanceTo(target, frame), 0),
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) =>
        (offset.current = nativeEvent.contentOffset.y)
      }
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
};

/** Returns a ref for a view that scrolls into sight whenever `reason` changes to something. */
const useReveal = (reason) => {
  const reveal = useContext(RevealContext);
  const view = useRef(null);

  useEffect(() => {
    if (reason) {
      reveal?.(view.current);
    }
  }, [reason, reveal]);

  return view;
};

export {useReveal};
export default Scroller;
