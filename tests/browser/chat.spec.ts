import { createSampleThread, writeMessageHistory } from '../../dev/scenarios/chat';
import { controls, expect, openRoute, openApp, test } from '../support/browser';

async function openLongThread(page) {
  const thread = await createSampleThread(controls);
  await writeMessageHistory(controls, thread, 70);
  await openApp(page, thread.customer);
  await openRoute(page, 'Chat', { threadId: thread.threadId });
  await expect(page.getByText('Message 70')).toBeInViewport();
}

// A browser shows no keyboard, so the viewport has the height that the keyboard leaves.
test('failure case 12: the composer and Send stay visible above a 300-high keyboard on 360 × 640', async ({
  page,
}) => {
  await openLongThread(page);
  await page.setViewportSize({ width: 360, height: 640 - 300 });
  const composer = page.getByRole('textbox', { name: '메시지' });
  await composer.fill('여러 줄\n'.repeat(10));

  await expect(composer).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: '보내기', exact: true })).toBeInViewport({ ratio: 1 });
});

test('scrolling back loads older pages, and sending returns to the newest message', async ({ page }) => {
  await openLongThread(page);
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000 });

  await page.getByRole('textbox', { name: '메시지' }).fill('확인했어요');
  await page.getByRole('button', { name: '보내기', exact: true }).click();
  await expect(page.getByRole('group', { name: '나: 확인했어요' })).toBeInViewport();
});
