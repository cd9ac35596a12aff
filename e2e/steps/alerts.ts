import type { Page } from '@playwright/test';
import { button, field } from '../fixtures';

/** A headless browser has no notification tray, so this stands in for it and keeps what is shown. */
export async function answerPermission(page: Page, answer: 'granted' | 'denied') {
  await page.addInitScript((permission) => {
    window.pushes = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = permission);
      constructor(readonly title: string) {
        window.pushes.push(this);
      }
      close() {}
    };
  }, answer);
  await page.reload();
}

export const pushedTitles = (page: Page) =>
  page.evaluate(() => window.pushes.map(({ title }) => title.replaceAll('\u00a0', ' ')));
export const tapPush = (page: Page) => page.evaluate(() => window.pushes[0].onclick());
export const received = (page: Page) => page.getByRole('tab', { name: /^Received/ });

export async function createPriceAlert(page: Page, threshold: string) {
  await button(page, 'Create an alert').click();
  await field(page, 'Threshold').fill(threshold);
  await button(page, 'Save').click();
}
