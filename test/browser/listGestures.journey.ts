import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { dragPointer, getHandlePoint, getRowCenterY, holdAndMovePointer } from './pointer';
import { openSignedInApp } from './shopper';

const ITEMS = [
  { name: 'Arroz' },
  { name: 'Feijão' },
  { name: 'Café' },
  { name: 'Leite', inCart: true },
];

function buildItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ name: `Item ${index + 1}` }));
}

async function openList(page: Page, items = ITEMS) {
  await openSignedInApp(page, { prepare: ({ list }) => list.addItems(items) });
}

function getRowNames(page: Page) {
  return page.getByRole('checkbox').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

test('scrolling reaches the end of a long list', async ({ page }) => {
  await openList(page, buildItems(100));
  await page.getByRole('checkbox').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByRole('checkbox', { name: 'Item 100' }).isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('dragging the handle reorders the list', async ({ page }) => {
  await openList(page);

  await dragPointer(page, await getHandlePoint(page, 'Arroz'), await getHandlePoint(page, 'Café'));

  await expect.poll(() => getRowNames(page)).toEqual(['Feijão', 'Café', 'Arroz', 'Leite']);
});

test('dragging a row into the cart ticks it', async ({ page }) => {
  await openList(page);

  await dragPointer(page, await getHandlePoint(page, 'Arroz'), await getHandlePoint(page, 'Leite'));

  await expect(page.getByRole('checkbox', { name: 'Arroz' })).toBeChecked();
});

test('a row held at the bottom edge travels past the rows that were mounted', async ({ page }) => {
  await openList(page, buildItems(40));
  const [x, y] = await getHandlePoint(page, 'Item 1');

  await holdAndMovePointer(page, [x, y], [x, y + 500]);
  await expect(page.getByRole('checkbox', { name: 'Item 40' })).toBeInViewport();
  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Item 1');
  await page.mouse.up();

  await expect(page.getByText('Item 1', { exact: true })).toHaveCount(1);
  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Item 1');
});

test('swiping a row deletes it, and Undo brings it back', async ({ page, t }) => {
  await openList(page);
  const rowY = await getRowCenterY(page, 'Feijão');

  await dragPointer(page, [220, rowY], [40, rowY]);
  await expect(page.getByRole('checkbox', { name: 'Feijão' })).toBeHidden();
  await page.getByRole('button', { name: t('common.undo') }).click();

  await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName('Feijão');
});

test('a row whose swipe was abandoned still opens', async ({ page, t }) => {
  await openList(page);
  const rowY = await getRowCenterY(page, 'Feijão');

  await dragPointer(page, [220, rowY], [170, rowY]);
  await page.getByRole('button', { name: /^Feijão/ }).click();

  await expect(page.getByText(t('list.editor.title'))).toBeVisible();
});
