import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { connectControls } from '../../dev/emulators/connectControls';

export { expect };

export const controls = connectControls();

/** Warnings of libraries that concern react-native-web alone, and the network errors of refused calls. */
const IGNORED_MESSAGES =
  /useNativeDriver|pointerEvents is deprecated|Reduced motion setting|Failed to load resource|could not find scrollable ref|BackHandler is not supported/;

/** Starts each test on an empty backend, and fails it if the page logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !IGNORED_MESSAGES.test(message.text()))
        messages.push(message.text());
    });
    await controls.reset();
    await runTest(page);
    expect(messages, 'console messages').toEqual([]);
  },
});

/** Loads the preview in Korean, signed in as `user` if one is given. */
export async function openApp(page, user) {
  await page.goto('/');
  await page.waitForFunction(() => window.bulbit?.getRouteName());
  await page.evaluate(() => window.bulbit.syncClock());
  if (!user) return;
  await page.evaluate((userId) => window.bulbit.signInAs(userId), user.id);
  await page.waitForFunction((userId) => window.bulbit.getLastUserId() === userId, user.id);
  await page.reload();
  await page.waitForFunction(() => window.bulbit?.getRouteName());
}

/** Pushes a screen. For a tab, pass `'Tabs'` and `{ screen }`. */
export function openRoute(page, name, params) {
  return page.evaluate(
    ([routeName, routeParams]) => window.bulbit.navigate(routeName, routeParams),
    [name, params],
  );
}

export function setNetworkMode(page, mode) {
  return page.evaluate((nextMode) => window.bulbit.setNetworkMode(nextMode), mode);
}

export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These assume a web page: a phone scrolls by touch, and a stack keeps its covered screens mounted.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}
