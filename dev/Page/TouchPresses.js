/**
 * On a phone, a button is pressed when its touch is released, and takes no focus.
 * react-native-web waits for the click that follows the browser's emulated mouse
 * and focus events. This sends the click at the release, in place of them all.
 */
export const pressButtonsOnTouchRelease = () => {
  let touchedButton = null;

  window.addEventListener('touchstart', ({ target, touches }) => {
    touchedButton = touches.length === 1 ? target.closest('button') : null;
  });
  // The browser reports no move within a tap's tolerance.
  window.addEventListener('touchmove', () => {
    touchedButton = null;
  });
  window.addEventListener('touchend', event => {
    // A touch that stops a fling is not cancelable, and is not a tap.
    if (touchedButton && event.cancelable) {
      event.preventDefault();
      touchedButton.click();
    }
  });
};
