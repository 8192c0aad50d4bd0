/**
 * A view with `overflow: 'hidden'` never scrolls on a phone. A browser scrolls it to reveal an
 * element that takes the focus, which would shift the whole screen.
 */
export function simulateClipping(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}
