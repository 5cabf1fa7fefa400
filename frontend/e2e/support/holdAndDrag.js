const LONG_PRESS_DURATION_MS = 600;

/** Long-presses `locator` and moves it down by `distance`. The caller releases the mouse. */
const holdAndDrag = async (page, locator, distance) => {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {steps: 20});
};

export default holdAndDrag;
