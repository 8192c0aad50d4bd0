const TOUCH_SLOP_PX = 10;

/**
 * On a phone a drag cancels the press beneath it. A browser still sends a click when the element
 * has moved with the mouse, as a sheet's handle does.
 */
export function simulateTouchSlop(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener(
    'pointerdown',
    ({ clientX, clientY }) => {
      start = { x: clientX, y: clientY };
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    event => {
      const isFromKeyboard = event.detail === 0;
      const distancePx = Math.hypot(
        event.clientX - start.x,
        event.clientY - start.y,
      );
      if (!isFromKeyboard && distancePx > TOUCH_SLOP_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
