import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const STARTS_AT = 16;
const REPLIES_AT = 56;
const STOPS_AT = 72;

interface Swipe {
  /** Only while a swipe lasts, so that a message at rest carries no animation. */
  offset: Animated.Value | undefined;
  handlers: ViewProps;
}

/** To the left, since a swipe to the right goes back. A mouse never swipes. */
export function useSwipeToReply(reply: (() => void) | undefined): Swipe {
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  const [offset, setOffset] = useState<Animated.Value>();
  const pulled = ({ nativeEvent }: GestureResponderEvent): number =>
    start.current ? start.current.pageX - nativeEvent.pageX : 0;

  function settle(): void {
    start.current = undefined;
    if (offset)
      Animated.timing(offset, { toValue: 0, duration: 120, useNativeDriver: false }).start(() =>
        setOffset(undefined),
      );
  }

  if (!reply) return { offset: undefined, handlers: {} };
  return {
    offset,
    handlers: {
      onTouchStart({ nativeEvent: { touches } }) {
        const touch = touches.length === 1 ? touches[0] : undefined;
        start.current = touch && { pageX: touch.pageX, pageY: touch.pageY };
      },
      onTouchEnd: () => offset ?? settle(),
      onMoveShouldSetResponder(event) {
        const drift = Math.abs(event.nativeEvent.pageY - (start.current?.pageY ?? 0));
        return pulled(event) > Math.max(STARTS_AT, 2 * drift);
      },
      onResponderGrant: () => setOffset(new Animated.Value(0)),
      onResponderMove: (event) => offset?.setValue(-Math.min(Math.max(pulled(event), 0), STOPS_AT)),
      onResponderRelease(event) {
        if (pulled(event) >= REPLIES_AT) reply();
        settle();
      },
      onResponderTerminate: settle,
    },
  };
}
