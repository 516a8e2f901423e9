import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { Request } from '../../core/domain';
import { posterPdf } from '../../core/pdf';
import type { FileReply } from '../../core/replies';
import { zoneOf } from '../../core/zones';
import { loadSponsor } from '../sponsors/public';

/** A web address, so that a phone's own camera can open it too. */
export function boothLink({ services, params, event }: Request<'GET /sponsors/:id/booth'>): string {
  const code = services.signer.sign('booth', { id: params.id, eventId: event.id, version: 0 });
  return `${services.settings.publicUrl}${links.sponsor(params.id)}?code=${code}`;
}

export async function boothPoster(request: Request<'GET /sponsors/:id/booth.pdf'>): Promise<FileReply> {
  const { event } = request;
  const sponsor = await loadSponsor(request, request.params.id);
  return posterPdf(`${sponsor.name} booth poster`, {
    heading: event.title,
    subheading: dateRange(event, zoneOf(event)),
    title: sponsor.name,
    subtitle: sponsor.offer ?? sponsor.tagline ?? undefined,
    qr: boothLink(request),
    note: "Scan with the app or your phone's camera to share your contact.\nYou see what is shared before you agree, and you can withdraw it later.",
  });
}
