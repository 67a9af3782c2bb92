import assert from 'node:assert/strict';
import axe from 'axe-core';
import { eventually } from './app.js';

const TOUCH_TARGET = 44;

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function layoutFaults(touchTarget) {
  const CONTROLS = 'button, a, input, textarea, [role=radio], [role=checkbox], [role=link]';
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faults = [];
  for (const element of document.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
    if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) continue;
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < touchTarget) {
      faults.push(`too small to tap: ${name}`);
    }
    if ((left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element)) {
      faults.push(`off the screen: ${name}`);
    }
  }
  return faults;
}

/**
 * Nothing serious from axe-core, every control 44 dp or more, and nothing past the screen's edge.
 * A screen that is still changing, as when a toast fades in, is looked at again.
 */
export const assertAccessible = (page) =>
  eventually(async () => {
    assert.deepEqual(await seriousViolations(page), []);
    assert.deepEqual(await page.evaluate(layoutFaults, TOUCH_TARGET), []);
  });
