import { addSponsor } from '../../backend/testing/sponsors';
import { test } from '../support/camera';
import { button, expect, shown } from '../support/fixtures';

test('a representative scans a visitor with the camera, and uploads an SVG logo and a brochure', async ({
  server,
  open,
  camera,
}) => {
  const event = await server.createEvent();
  const { rep, params } = await addSponsor(server, event);
  const ana = await server.attendee(event, 'Ana Díaz');
  const page = await open(rep, `/sponsors/${params.id}/scan`, { browser: camera.browser });
  await camera.showCode(ana.registration.qrToken);
  await expect(page.getByTestId('verdict')).toContainText('Asked to share');
  await ana.ok('POST /sponsors/:id/leads', { params, body: {} });
  await expect(page.getByTestId('verdict')).toContainText('New leadAna Díaz');
  await ana.ok('DELETE /sponsors/:id/leads/mine', { params });
  await expect(shown(page, 'Ana Díaz')).toHaveCount(0);

  async function choose(label: string, name: string, mimeType: string, content: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }
  await page.goto(`/sponsors/${params.id}/edit`);
  await choose('Choose logo', 'logo.png', 'image/png', 'plain words');
  await expect(shown(page, /not a picture we can read/)).toBeVisible();
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 500 100"><ellipse cx="250" cy="50" rx="240" ry="45"/></svg>';
  await choose('Choose logo', 'logo.svg', 'image/svg+xml', svg);
  await expect(page.getByAltText('The chosen logo')).toBeVisible();
  await choose('Add a brochure', 'Prices.pdf', 'application/pdf', '%PDF-1.4');
  await expect(page.getByLabel('Brochure 1', { exact: true })).toHaveValue('Prices');
  await button(page, 'Save').click();
  await expect(shown(page, 'Page saved')).toBeVisible();
  expect(await ana.ok('GET /sponsors/:id', { params })).toMatchObject({
    logoUrl: expect.stringMatching(/\.webp$/),
    brochures: [{ title: 'Prices' }],
  });
});
