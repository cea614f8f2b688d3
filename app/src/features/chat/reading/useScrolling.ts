import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { Landing } from './Reading';
import type { Entry } from './timeline';

const NEAR_END = 160;

interface Place {
  index: number;
  viewPosition: number;
  viewPositionFallback: 'start';
}

interface Scrolling {
  listRef: RefObject<LegendListRef | null>;
  /** Where the list opens. Undefined for its end. */
  opening: Place | undefined;
  /** Undefined until the list is laid out. */
  isAtEnd: boolean | undefined;
  onLoad: () => void;
  onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
  /** For when the keyboard or the composer takes or frees room, which the list can mistake for scrolling. */
  onResize: () => void;
}

function placeOf({ sort, isUnread }: Landing, entries: readonly Entry[]): Place | undefined {
  const index = sort ? entries.findIndex(({ message }) => message.sort >= sort) : -1;
  return index < 0 ? undefined : { index, viewPosition: isUnread ? 0.1 : 0.4, viewPositionFallback: 'start' };
}

/** Takes the list to each new landing, once its message is in the list. */
export function useScrolling(landing: Landing, entries: readonly Entry[]): Scrolling {
  const listRef = useRef<LegendListRef>(null);
  const [first] = useState(() => ({ landing, place: placeOf(landing, entries) }));
  const [isAtEnd, setIsAtEnd] = useState(first.place ? undefined : true);
  const goToEnd = (): void => void listRef.current?.scrollToEnd({ animated: false });

  const land = useEffectEvent(() => {
    const place = placeOf(landing, entries);
    if (place) void listRef.current?.scrollToIndex({ ...place, animated: false });
    else goToEnd();
  });
  useEffect(() => {
    if (landing === first.landing) return undefined;
    const frame = requestAnimationFrame(() => land());
    return () => cancelAnimationFrame(frame);
  }, [first, landing]);

  return {
    listRef,
    opening: first.place,
    isAtEnd,
    onLoad: () => setIsAtEnd((listRef.current?.getState().distanceFromEnd ?? 0) < NEAR_END),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
      setIsAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END),
    onResize: () => isAtEnd && goToEnd(),
  };
}
