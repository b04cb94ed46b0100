import {expect, type Locator, type Page} from '@playwright/test';
import {getButton, NotePage} from '../library/pages';

type DiagramName = 'Flowchart' | 'Mind map';

interface Point {
  x: number;
  y: number;
}

const GESTURE_STEP_COUNT = 6;
/** From a shape's border to the centre of its handle. */
const HANDLE_OFFSET = 22;

/** An open diagram. It is driven by touch when `hasTouch` is set, and otherwise by mouse. */
export class DiagramPage {
  readonly root: Locator;
  readonly canvas: Locator;
  readonly labelField: Locator;
  readonly topicFields: Locator;

  constructor(
    readonly page: Page,
    private readonly name: DiagramName,
    private readonly hasTouch = false,
  ) {
    this.root = page.getByRole('dialog', {name, exact: true});
    this.canvas = this.root.getByRole('application');
    this.labelField = this.root.getByRole('textbox', {name: 'Label'});
    this.topicFields = this.root
      .getByRole('list', {name: 'Outline'})
      .getByRole('textbox');
  }

  async insertDiagram() {
    await new NotePage(this.page).pressTool('Insert component');
    await getButton(this.page.getByRole('dialog'), this.name).click();
  }

  async openDiagram() {
    await getButton(this.page, `Open ${this.name}`).last().click();
    await this.root.waitFor();
  }

  pressButton(name: string) {
    return getButton(this.root, name)[this.hasTouch ? 'tap' : 'click']();
  }

  getLabel(text: string) {
    return this.canvas.getByText(text, {exact: true});
  }

  getShape(label: string) {
    return this.getLabel(label).locator('xpath=preceding-sibling::*[1]');
  }

  /** Returns the centre of the shape, its size and its handles, in window coordinates. */
  async measureShape(label: string) {
    // Reanimated applies a change of the viewport in the following frames.
    await this.page.evaluate(
      'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
    const {x, y, width, height} = (await this.getShape(label).boundingBox())!;
    const center = {x: x + width / 2, y: y + height / 2};
    return {
      ...center,
      width,
      rightHandle: {...center, x: x + width + HANDLE_OFFSET},
      bottomHandle: {...center, y: y + height + HANDLE_OFFSET},
    };
  }

  async typeLabel(text: string) {
    await expect(this.labelField).toBeFocused();
    await this.page.keyboard.type(`${text}\n`);
    await expect(this.canvas).toBeFocused();
  }

  tapPoint({x, y}: Point) {
    return this.hasTouch
      ? this.page.touchscreen.tap(x, y)
      : this.page.mouse.click(x, y);
  }

  async dragPointer(from: Point, to: Point) {
    if (this.hasTouch) {
      return this.dragTouches([[from, to]]);
    }
    const {mouse} = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(to.x, to.y, {steps: GESTURE_STEP_COUNT});
    await mouse.up();
  }

  /** Pinches, or turns the wheel with Ctrl held. */
  async zoomIn({x, y}: Point) {
    if (this.hasTouch) {
      return this.dragTouches(
        [-1, 1].map(sign => [
          {x: x + sign * 30, y},
          {x: x + sign * 90, y},
        ]),
      );
    }
    await this.page.mouse.move(x, y);
    await this.page.keyboard.down('Control');
    await this.page.mouse.wheel(0, -100);
    await this.page.keyboard.up('Control');
  }

  private async dragTouches(paths: [from: Point, to: Point][]) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
      const fraction = step / GESTURE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: paths.map(([from, to], id) => ({
          id,
          x: from.x + (to.x - from.x) * fraction,
          y: from.y + (to.y - from.y) * fraction,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
}
