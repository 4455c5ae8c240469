import { expect, type Page } from '@playwright/test';
import { captureScreen } from './sceneTest';

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
