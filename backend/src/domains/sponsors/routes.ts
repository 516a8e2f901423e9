import { isAnyOf } from '../../core/columns';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { measureLogo } from './logo-look';
import { listPackages, removePackage, savePackage } from './packages';
import { placementsAreOn, switchPlacements } from './placements';
import { presentPage } from './present-page';
import { loadSponsor, sponsorsOf } from './public';
import { changeSponsor, createSponsor, readPicture, removeSponsor } from './save-sponsor';
import { sponsorReps, sponsors } from './tables';

async function listSponsors(request: Request<'GET /events/:id/sponsors'>): Promise<Result<'GET /events/:id/sponsors'>> {
  const { db, event, user } = request;
  const rows = await sponsorsOf(request, event.id);
  const reps = await db
    .select()
    .from(sponsorReps)
    .where(
      isAnyOf(
        sponsorReps.sponsorId,
        rows.map((row) => row.id),
      ),
    );
  return wholeList(
    rows.map((sponsor) => {
      const repUserIds = reps.filter((rep) => rep.sponsorId === sponsor.id).map((rep) => rep.userId);
      return user.role === 'organizer' || repUserIds.includes(user.id) ? { ...sponsor, repUserIds } : sponsor;
    }),
  );
}

export const sponsorsDomain: Domain = {
  records: { sponsors },
  handlers: [
    handle('GET /events/:id/sponsors', listSponsors),
    handle('POST /events/:id/sponsors', async (request) =>
      presentPage(request, await createSponsor(request, request.event.id, request.body), request.user),
    ),
    handle('GET /sponsors/:id', async (request) =>
      presentPage(request, await loadSponsor(request, request.params.id), request.user),
    ),
    handle('PATCH /sponsors/:id', changeSponsor),
    handle('DELETE /sponsors/:id', removeSponsor),
    handle('GET /logo-look', async (request) => measureLogo(await readPicture(request, request.query.url, 'url'))),
    handle('GET /events/:id/sponsor-packages', (request) => listPackages(request, request.event.id)),
    handle('PUT /events/:id/sponsor-packages', savePackage),
    handle('DELETE /events/:id/sponsor-packages', removePackage),
    handle('GET /events/:id/placements', async (request) => ({ on: await placementsAreOn(request, request.event.id) })),
    handle('PUT /events/:id/placements', switchPlacements),
  ],
};
