import type { Page } from '@playwright/test';

const HANDLE_INSET = 38;
const HOLD_MS = 400;

type Point = [x: number, y: number];

export async function getRowCenterY(page: Page, name: string) {
  const checkbox = page.getByRole('checkbox', { name, exact: true });
  // Waits until the row has stopped moving.
  await checkbox.click({ trial: true });
  const box = await checkbox.boundingBox();
  if (box === null) throw new Error(`row ${name} is not visible`);
  return box.y + box.height / 2;
}

export async function getHandlePoint(page: Page, name: string): Promise<Point> {
  return [(page.viewportSize()?.width ?? 0) - HANDLE_INSET, await getRowCenterY(page, name)];
}

/** Leaves the pointer down. */
export async function holdAndMovePointer(page: Page, from: Point, to: Point) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(...to, { steps: 20 });
  await page.waitForTimeout(HOLD_MS);
}

export async function dragPointer(page: Page, from: Point, to: Point) {
  await holdAndMovePointer(page, from, to);
  await page.mouse.up();
}
