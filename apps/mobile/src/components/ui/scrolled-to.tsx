import { createContext, type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { space } from '@/theme';

export const Scroller = createContext<RefObject<ScrollView | null>>({ current: null });

/** As this appears, the Body around it scrolls just far enough to show it. */
export function ScrolledTo({ children }: { children: ReactNode }): ReactNode {
  const scroller = use(Scroller);
  const view = useRef<View>(null);

  useEffect(() => {
    const frame = scroller.current?.getNativeScrollRef();
    frame?.measure((_x, _y, _across, room) =>
      view.current?.measureLayout(frame, (_left, top, _width, height) => {
        const y = top + height + space.xl - room;
        if (y > 0) scroller.current?.scrollTo({ y, animated: false });
      }),
    );
  }, [scroller]);

  return <View ref={view}>{children}</View>;
}
