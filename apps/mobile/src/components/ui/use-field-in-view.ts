import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/**
 * Props for a ScrollView that the keyboard makes shorter. They scroll the field being typed in
 * back into view, with `margin` to spare below it, which a browser does by itself.
 */
export function useFieldInView(
  margin: number,
): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);

  function reveal(room: number): void {
    const scroller = Platform.OS !== 'web' && ref.current?.getNativeScrollRef();
    if (!scroller) return;
    // A field outside this view fails to be measured, and is left alone.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + margin - room);
        // In a field taller than the room, the cursor could be anywhere.
        if (height <= room && y > offset.current) ref.current?.scrollTo({ y });
      },
    );
  }

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => reveal(nativeEvent.layout.height),
  };
}
