/** For the view around a button beside a field. In a browser, a pressed button takes the focus and the keyboard. */
export const LEAVES_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };
