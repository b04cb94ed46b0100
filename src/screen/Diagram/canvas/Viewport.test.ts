import {expect, it} from 'vitest';
import {Viewport} from './Viewport';

it('keeps the selection legible and in view when a keyboard shrinks the canvas', () => {
  const viewport = new Viewport();
  viewport.setContent(
    {x: 0, y: 0, width: 200, height: 400},
    {x: 0, y: 180, width: 100, height: 40},
  );
  viewport.setSize({width: 340, height: 600});
  viewport.setSize({width: 340, height: 220});
  const {y, scale} = viewport.transform;
  expect(scale).toBe(1);
  expect(y + 160).toBeGreaterThan(0);
  expect(y + 200).toBeLessThan(220);
});
