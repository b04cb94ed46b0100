import {expect, type Locator} from '@playwright/test';

/** Asserts that the visible toast is wholly above or below each of `controls`. */
export async function expectClearOfToast(controls: Locator) {
  const toast = controls
    .page()
    .getByRole('button', {name: 'Dismiss message'})
    .locator('..');
  // Waits for the end of the slide animation.
  await toast.hover({trial: true});
  const {y, height} = await toast.boundingBox();
  const rectangles = await controls.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
  expect(rectangles).not.toEqual([]);
  expect(
    rectangles.filter(({top, bottom}) => top < y + height && bottom > y),
  ).toEqual([]);
}
