import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { expect, findSeriousViolations, openRoute, openApp, setNetworkMode } from './browser';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP = 16;
const MAX_HEIGHT = 1500;
const SETTLE_MS = 350;
/** A change of size or preferences starts no animation, so it needs less time than a navigation. */
const RELAYOUT_MS = 150;

const KOREAN_LIGHT = { width: 390, height: 844, language: 'ko', theme: 'light', textSize: 'normal' };
/** `NARROW_LANGUAGE=en` captures the two narrow views in English. */
const NARROW = { ...KOREAN_LIGHT, width: 320, height: 568, language: process.env.NARROW_LANGUAGE ?? 'ko' };
const VARIANTS = [
  { ...KOREAN_LIGHT, checksAccessibility: true },
  { ...KOREAN_LIGHT, language: 'en', theme: 'dark', showsAllContent: true },
  NARROW,
  { ...NARROW, textSize: 'largest', showsAllContent: true },
];

async function applyVariant(page, { width, height, language, theme, textSize }) {
  await page.setViewportSize({ width, height });
  await page.evaluate((preferences) => window.bulbit.setPreferences(preferences), {
    language,
    theme,
    textSize,
  });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(RELAYOUT_MS);
}

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function captureVariant(page, name, variant) {
  await applyVariant(page, variant);
  const hiddenHeight = variant.showsAllContent ? await page.evaluate(measureHiddenHeight) : 0;
  const height = Math.min(variant.height + hiddenHeight, MAX_HEIGHT);
  if (hiddenHeight > 0) await applyVariant(page, { ...variant, height });
  const input = await page.screenshot();
  if (variant.checksAccessibility)
    expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
  return { input, width: variant.width, height };
}

/**
 * Writes `screenshots/<name>.png` with four views of the page: Korean light, English dark at full length,
 * 320 × 568, and 320 wide with 200% text at full length. Serious axe violations fail the test.
 */
export async function captureScreen(page, name, variants = VARIANTS) {
  const views = [];
  let left = GAP;
  await page.waitForTimeout(SETTLE_MS - RELAYOUT_MS);
  for (const variant of variants) {
    const view = await captureVariant(page, name, variant);
    views.push({ ...view, left });
    left += view.width + GAP;
  }
  await applyVariant(page, KOREAN_LIGHT);

  const height = Math.max(...views.map((view) => view.height)) + 2 * GAP;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: '#CFCCC5' } })
    .composite(views.map((view) => ({ input: view.input, left: view.left, top: GAP })))
    .png({ compressionLevel: 3 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Captures only the Korean light view, for content that disappears by itself. */
export function captureTransient(page, name) {
  return captureScreen(page, name, VARIANTS.slice(0, 1));
}

const STATE_MODES = { loading: 'stalled', failed: 'failing', offline: 'offline' };

/** Captures the loading, failed and offline states of one route, as `<name>-<state>.png`. */
export async function captureStates(page, name, { user, route, params }) {
  await openApp(page, user);
  for (const [state, mode] of Object.entries(STATE_MODES)) {
    await page.goto(`/?network=${mode}`);
    await page.waitForFunction(() => window.bulbit?.getRouteName());
    await openRoute(page, route, params);
    // A callable read is retried once, after a second, before it fails.
    if (state === 'failed') await page.waitForTimeout(1500);
    await captureScreen(page, `${name}-${state}`, VARIANTS.slice(0, 3));
  }
  await setNetworkMode(page, 'online');
}
