import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pdfText } from '../../backend/testing/pdf-text';
import { button, expect, LAPTOP, shown, test } from '../support/fixtures';

async function downloaded(page: Page, label: string | RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path());
}

test('an organizer imports a list and works through it, and a person on it finds their credential', async ({
  server,
  open,
}) => {
  const { id } = await server.createEvent({ capacity: 3 });
  const page = await open(server.organizer, `/console/events/${id}/attendees`, { viewport: LAPTOP });
  const radio = (name: string) => page.getByRole('radio', { name, exact: true });
  const people = button(page, /@example\.org, /);

  await button(page, 'Import a list').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const rows = [
    'Socios 2027',
    'NOMBRE;Apellidos;Correo;Entidad',
    'José;Díaz;jose@example.org;=1+1',
    'Sin;Correo;;',
    'Eva;Ruiz;eva@example.org;Solmar',
    'Bo;Berg;bo@example.org;',
    'Cy;Late;cy@example.org;',
  ];
  await (await chooser).setFiles({ name: 'socios.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) });
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expect(shown(page, 'cy@example.org has no place. Event is full.')).toBeVisible();
  await button(page, 'Change columns').click();
  await button(page, 'Company: Not in the file').click();
  await radio('Entidad').click();
  await expect(shown(page, 'eva@example.org · Solmar')).toBeVisible();
  await button(page, 'Apply 3 changes').click();
  await button(page, 'Done').click();
  await expect(people).toHaveCount(3);

  await button(page, /^Bo Berg/).click();
  await button(page, 'Cancel registration').click();
  await expect(shown(page, 'Cancel the registration of Bo Berg?')).toBeVisible();
  await button(page, 'Cancel registration').click();
  await expect(radio('Cancelled · 1')).toBeVisible();
  await button(page, /^Eva Ruiz/).click();
  await button(page, 'Appoint as staff').click();
  await expect(button(page, 'Eva Ruiz, eva@example.org, Staff, Expected')).toBeVisible();

  await page.getByRole('searchbox').fill('diaz jose');
  await expect(people).toHaveCount(1);
  await people.click();
  expect(await pdfText(await downloaded(page, 'Print credential'))).toContain('José Díaz');
  await page
    .getByRole('radiogroup', { name: 'Type on the credential' })
    .getByRole('radio', { name: 'Speaker' })
    .click();
  await button(page, 'Clear search').click();
  await expect(people).toHaveCount(2);
  await radio('Speaker').click();
  await expect(people).toHaveCount(1);
  await button(page, 'Export these').click();
  const csv = String(await downloaded(page, /^CSV/));
  expect(csv).toContain(`"José Díaz","jose@example.org","'=1+1"`);
  expect(csv).not.toContain('Eva');

  const [jose] = (await server.organizer.ok('GET /events/:id/registrations', { params: { id }, query: { q: 'jose' } }))
    .items;
  await server.organizer.ok('POST /checkins', { body: { eventId: id, registrationId: jose?.id } });
  await expect(button(page, 'José Díaz, jose@example.org, Speaker, In at 10:00')).toBeVisible();

  await page.goto(`/console/events/${id}/staff`);
  await page.getByLabel('E-mail address').fill('sam@example,org');
  await button(page, 'Appoint as staff').click();
  await expect(shown(page, 'Enter an e-mail address such as')).toBeVisible();
  await page.getByLabel('E-mail address').fill('sam@example.org');
  await button(page, 'Appoint as staff').click();
  await button(page, 'Remove Eva Ruiz').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Eva Ruiz')).toBeHidden();
  await expect(button(page, 'Remove sam')).toBeVisible();

  const phone = await open(await server.signIn('Eva Ruiz', 'eva@example.org'), '/credential');
  await expect(shown(phone, 'National Congress 2027').first()).toBeVisible();
  await expect(shown(phone, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/)).toBeVisible();
});
