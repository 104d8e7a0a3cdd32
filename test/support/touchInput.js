// Real touch input in Chromium. Playwright's own touchscreen can only tap.
const MOVE_STEP_COUNT = 8;

export const getCenter = async (locator) => {
    // A list positions its rows after their first render, and this waits until they are stable.
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

/** Touches `startPoint`, and returns { moveTo, endTouch }. */
export const startTouch = async (page, startPoint) => {
    const session = await page.context().newCDPSession(page);
    const sendEvent = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendEvent('touchStart', [startPoint]);

    const moveTo = async (endPoint) => {
        for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
            const interpolateAxis = (axis) =>
                startPoint[axis] + ((endPoint[axis] - startPoint[axis]) * step) / MOVE_STEP_COUNT;
            await sendEvent('touchMove', [{ x: interpolateAxis('x'), y: interpolateAxis('y') }]);
        }
    };
    return { moveTo, endTouch: () => sendEvent('touchEnd', []) };
};

export const swipeBetween = async (page, startPoint, endPoint) => {
    const touch = await startTouch(page, startPoint);
    await touch.moveTo(endPoint);
    await touch.endTouch();
};
