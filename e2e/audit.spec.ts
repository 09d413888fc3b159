import { isAuditedField, REDUNDANT_FIELDS } from '@/features/audit/lib/field-kinds';
import { audit } from '@/shared/i18n/locales/en/audit';
import type { AuditPage } from '@/shared/api/generated';

import { createVisit, expect, test } from './support';

test('an admin finds an entry by its action and voids it', async ({ page, tablet, server }) => {
  await createVisit(server);
  await tablet.signIn('admin');
  await tablet.navigateTo('/audit');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: /^Action/ }).click();
  await page.getByRole('radio', { name: 'Admitted' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('button', { name: /^Signed in/ })).toHaveCount(0);
  const row = page.getByRole('button', { name: /Isabel Ferreira · by Elena Rossi/ });

  await row.click();
  await page.getByRole('button', { name: 'Void entry' }).click();
  await page.getByLabel('Reason').fill('Training session');
  await page.getByRole('dialog').getByRole('button', { name: 'Void entry' }).click();

  await expect(page.getByText(/Voided by Nadia Karim .*: Training session/)).toBeVisible();
  await expect(row).toContainText('Void');
});

test.describe('with demo data', () => {
  test.use({ scenario: 'demo' });

  test('the app has a label for every field that the server audits', async ({ server }) => {
    const admin = await server.signIn('admin');
    const pages = await Promise.all(
      Object.keys(audit.entities).map((entity) =>
        admin.get<AuditPage>(`/audit-entries?entity=${entity}&limit=200`),
      ),
    );

    const fields = new Set(
      pages.flatMap((page) =>
        page.items.flatMap((entry) => entry.changes.map(({ field }) => field)),
      ),
    );

    expect(fields).toContain('visitRate');
    expect(
      [...fields].filter((field) => !isAuditedField(field) && !REDUNDANT_FIELDS.includes(field)),
    ).toEqual([]);
  });
});
