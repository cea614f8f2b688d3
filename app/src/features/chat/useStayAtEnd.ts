import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_END = 160;

interface StayAtEnd {
  listRef: RefObject<LegendListRef | null>;
  isAtEnd: boolean;
  goToEnd: () => void;
  onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
  /** For when the keyboard or the composer takes or frees room, which the list can mistake for scrolling. */
  onResize: () => void;
}

/** Shows the newest message after each send, once it is in the list. */
export function useStayAtEnd(sentCount: number): StayAtEnd {
  const listRef = useRef<LegendListRef>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const goToEnd = useCallback(() => void listRef.current?.scrollToEnd({ animated: false }), []);

  useEffect(() => {
    if (sentCount === 0) return undefined;
    const frame = requestAnimationFrame(goToEnd);
    return () => cancelAnimationFrame(frame);
  }, [goToEnd, sentCount]);

  return {
    listRef,
    isAtEnd,
    goToEnd,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
      setIsAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END),
    onResize: () => isAtEnd && goToEnd(),
  };
}
