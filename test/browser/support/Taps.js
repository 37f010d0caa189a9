/**
 * Counts every touch and every typed key from now on, since on a phone each is
 * a tap. Resolves an async function that reads the count.
 */
export const startTapCounter = async page => {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => state.tapCount++, { capture: true });
    }
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
};

/** Taps the input and types each character; `fill` would bypass the counter. */
export const tapAndType = async (input, text) => {
  await input.tap();
  await input.pressSequentially(text);
};

/** Resolves once `locator` takes touches. */
export const getCenter = async locator => {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Sends a press and a release at each of `points`, without waiting for the page. */
export const tapAtFullSpeed = async (page, points) => {
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    points.flatMap(point =>
      ['mousePressed', 'mouseReleased'].map(type =>
        session.send('Input.dispatchMouseEvent', {
          ...point,
          type,
          button: 'left',
          clickCount: 1,
        }),
      ),
    ),
  );
};

/** Touches each of `points` before it releases the previous one, as two thumbs do. */
export const tapWithOverlap = async (page, points) => {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const touches = points.map((point, index) => ({ ...point, id: index % 2 }));
  await sendTouch('touchStart', [touches[0]]);
  for (let index = 1; index < touches.length; index++) {
    await sendTouch('touchStart', [touches[index - 1], touches[index]]);
    await sendTouch('touchEnd', [touches[index - 1]]);
  }
  await sendTouch('touchEnd', []);
};
