import { randomUUID } from 'node:crypto';
import { button, expect, expectAccessible, field, test } from '../fixtures';
import { typeCode } from '../steps/accounts';

test('acceptance check 1: skipping onboarding leaves an empty Dashboard', async ({
  server,
  open,
}) => {
  const page = await open(server, undefined, { language: null });
  await button(page, 'English').click();
  await expectAccessible(page);
  await typeCode(page, server, `${randomUUID()}@example.org`);
  await field(page, 'Your name').fill('Camille');
  await button(page, 'Continue').click();
  await button(page, 'Skip').click();

  await expect(button(page, 'Add your first crop')).toBeVisible();
  await expect(page.getByTestId('crop-card')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Add your first crop').click();
  await expect(field(page, 'Farm name')).toBeVisible();
  await expectAccessible(page);
});
