import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { openSignedInApp } from './shopper';

const NAMES = ['Arroz', 'Feijão', 'Café'];
const HANDLE_INSET = 38;
const HOLD_MS = 400;

async function getRowCenterY(page: Page, name: string) {
  const box = await page.getByRole('checkbox', { name }).boundingBox();
  if (box === null) throw new Error(`row ${name} is not visible`);
  return box.y + box.height / 2;
}

async function dragPointer(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(...to, { steps: 20 });
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openSignedInApp(page, {
    prepare: ({ list }) => list.addItems(NAMES.map((name) => ({ name }))),
  });
  await expect(page.getByRole('checkbox')).toHaveCount(NAMES.length);
});

test('dragging the handle reorders the list', async ({ page, viewport }) => {
  const handleX = (viewport?.width ?? 0) - HANDLE_INSET;
  const firstRowY = await getRowCenterY(page, 'Arroz');
  const lastRowY = await getRowCenterY(page, 'Café');

  await dragPointer(page, [handleX, firstRowY], [handleX, lastRowY + 10]);

  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Arroz');
});

test('swiping a row deletes it, and Undo brings it back', async ({ page, t }) => {
  const rowY = await getRowCenterY(page, 'Feijão');

  await dragPointer(page, [220, rowY], [40, rowY]);
  await expect(page.getByRole('checkbox', { name: 'Feijão' })).toBeHidden();
  await page.getByRole('button', { name: t('common.undo') }).click();

  await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName('Feijão');
});
