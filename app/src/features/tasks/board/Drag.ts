import type { Clock } from '@friends/core/time/clock';
import { signal } from '@preact/signals-core';
import {
  Animated,
  type GestureResponderEvent,
  type ScrollView,
  type View,
  type ViewProps,
} from 'react-native';

const STARTS_AT = 6;
/** Within this of its side, the board scrolls on by a step each frame. */
const EDGE = 40;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

/** Carries one card at a time across a board. A mouse takes it anywhere, and a finger by its grip. */
export class Drag {
  readonly offset = new Animated.ValueXY();
  /** The key of the card that is in the air. */
  readonly carried = signal<string | undefined>(undefined);
  /** A finger is on a grip, so nothing must scroll under it. */
  readonly isGripped = signal(false);
  private frame: View | null = null;
  private scroller: ScrollView | null = null;
  private sides = { left: 0, right: Infinity };
  private scrolled = 0;
  private start = { pageX: 0, pageY: 0, scrolled: 0 };
  private pointer = { pageX: 0, pageY: 0 };
  private stopFollowing: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  readonly setFrame = (frame: View | null): void => void (this.frame = frame);
  readonly setScroller = (scroller: ScrollView | null): void => void (this.scroller = scroller);
  readonly setScrolled = (x: number): void => void (this.scrolled = x);

  readonly gripHandlers: ViewProps = {
    onTouchStart: () => (this.isGripped.value = true),
    onTouchEnd: () => (this.isGripped.value = false),
    onTouchCancel: () => (this.isGripped.value = false),
  };

  /** `onDrop` hears how far from the board's start the card was let go. */
  cardHandlers(key: string, onDrop: (x: number) => void): ViewProps {
    return {
      onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
        this.start = { pageX, pageY, scrolled: this.scrolled };
        this.frame?.measureInWindow((left, _, width) => (this.sides = { left, right: left + width }));
        return false;
      },
      onMoveShouldSetResponderCapture: ({ nativeEvent: move }) =>
        (this.isGripped.value || ('type' in move && move.type === 'mousemove')) &&
        Math.hypot(move.pageX - this.start.pageX, move.pageY - this.start.pageY) > STARTS_AT,
      onResponderGrant: (event) => {
        this.carried.value = key;
        this.point(event);
        this.follow();
      },
      onResponderMove: (event) => this.point(event),
      onResponderTerminationRequest: () => false,
      onResponderTerminate: () => this.end(),
      onResponderRelease: () => {
        this.end();
        onDrop(this.pointer.pageX - this.sides.left + this.scrolled);
      },
    };
  }

  end(): void {
    this.stopFollowing?.();
    this.carried.value = undefined;
    this.isGripped.value = false;
  }

  private point({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    this.pointer = { pageX, pageY };
  }

  private follow(): void {
    const { pointer, start, sides, scrolled } = this;
    const step = Number(pointer.pageX > sides.right - EDGE) - Number(pointer.pageX < sides.left + EDGE);
    if (step) this.scroller?.scrollTo({ x: Math.max(0, scrolled + step * SCROLL_STEP), animated: false });
    this.offset.setValue({
      x: pointer.pageX - start.pageX + scrolled - start.scrolled,
      y: pointer.pageY - start.pageY,
    });
    this.stopFollowing = this.clock.after(FRAME_MS, () => this.follow());
  }
}
