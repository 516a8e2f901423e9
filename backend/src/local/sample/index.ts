import { announceCongress, openTheDoor, registerEveryone } from './congress';
import { publishContent } from './content';
import { daytimeZone } from './daytime-zone';
import { meetPeople } from './networking';
import { holdOtherEvents, type OtherEvents } from './other-events';
import { signEveryoneUp } from './people';
import { runPolls } from './polls';
import { changeProgramme, publishProgramme } from './programme';
import { askQuestions, attendSessions, reserveSeats } from './seats';
import { inviteSpeakers } from './speakers';
import { browseSponsors, collectLeads, receiveEnquiries } from './sponsor-interest';
import { signSponsors } from './sponsors';
import { Stage, type StageOptions } from './stage';

/** The ids of the main records. All but those of `OtherEvents` belong to the congress. */
export interface Sample extends OtherEvents {
  eventId: string;
  /** A talk by speaker@example.org, with questions and a seat for attendee@example.org. */
  sessionId: string;
  /** Tomorrow, with no seats left and a waiting list. */
  fullSessionId: string;
  endedSessionId: string;
  /** The profile of speaker@example.org. */
  speakerId: string;
  /** Represented by sponsor@example.org. */
  sponsorId: string;
  leadId: string;
  enquiryId: string;
  newsId: string;
  resourceId: string;
  /** Open, and answered by attendee@example.org. */
  voteId: string;
  /** Open, and not yet answered by them. */
  surveyId: string;
  /** A chat of attendee@example.org, and the person it is with. */
  connectionId: string;
  personId: string;
}

/**
 * Fills an empty local server with a made-up chapter whose congress is on now. It plays the last weeks through the API,
 * so the data obeys every rule. It leaves the clock in the past, for the caller to put back.
 */
export async function fillSample(options: StageOptions & { homeZone: string }): Promise<Sample> {
  const stage = new Stage(options, daytimeZone(options.now, options.homeZone));
  const cast = await signEveryoneUp(stage);
  const otherEvents = await holdOtherEvents(stage, cast);

  const congress = await announceCongress(stage, cast);
  const speakers = await inviteSpeakers(congress);
  const sponsors = await signSponsors(congress);
  const programme = await publishProgramme(congress, speakers, sponsors);
  const credentials = await registerEveryone(congress);
  const seats = await reserveSeats(congress, programme);
  stage.on(-2);
  for (const role of [cast.attendee, cast.organizer, cast.staff, cast.speaker, cast.sponsor])
    await role.call('POST /notifications/read');

  const enquiryId = await receiveEnquiries(congress);
  await changeProgramme(congress, programme);
  await openTheDoor(congress, credentials);
  await attendSessions(congress, seats, programme);
  await askQuestions(congress, programme);
  await browseSponsors(congress, sponsors);
  return {
    ...otherEvents,
    eventId: congress.params.id,
    sessionId: programme.rescue.id,
    fullSessionId: programme.mentoring.id,
    endedSessionId: programme.keynote.id,
    speakerId: speakers.marta,
    sponsorId: sponsors.nordvek,
    enquiryId,
    leadId: await collectLeads(congress, sponsors, credentials),
    ...(await publishContent(congress)),
    ...(await runPolls(congress, programme)),
    ...(await meetPeople(congress, credentials)),
  };
}
