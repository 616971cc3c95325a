import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

test('crash', async ({ page, t, capture }) => {
  // No real server sends this page, which History fails to render.
  await page.route('**/api/v1/purchases?*', (route) =>
    route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openSignedInApp(page, { url: '/history' });
  await expect(page.getByText(t('navigation.crashMessage'))).toBeVisible();
  await capture('crash');
});
