import type { Domain } from '../core/domain';
import { accountsDomain } from './accounts/routes';
import { attendeesDomain } from './attendees/routes';
import { bookingsDomain } from './bookings/routes';
import { certificatesDomain } from './certificates/routes';
import { chapterDomain } from './chapter/routes';
import { chatDomain } from './chat/routes';
import { doorDomain } from './door/routes';
import { enquiriesDomain } from './enquiries/routes';
import { eventsDomain } from './events/routes';
import { galleryDomain } from './gallery/routes';
import { leadsDomain } from './leads/routes';
import { mediaDomain } from './media/routes';
import { networkingDomain } from './networking/routes';
import { newsDomain } from './news/routes';
import { notificationsDomain } from './notifications/routes';
import { pollsDomain } from './polls/routes';
import { questionsDomain } from './questions/routes';
import { registrationsDomain } from './registrations/routes';
import { resourcesDomain } from './resources/routes';
import { sessionsDomain } from './sessions/routes';
import { signInDomain } from './sign-in/routes';
import { speakersDomain } from './speakers/routes';
import { sponsorResultsDomain } from './sponsor-results/routes';
import { sponsorsDomain } from './sponsors/routes';

export const domains: Domain[] = [
  chapterDomain,
  accountsDomain,
  mediaDomain,
  eventsDomain,
  registrationsDomain,
  notificationsDomain,
  doorDomain,
  attendeesDomain,
  sessionsDomain,
  bookingsDomain,
  speakersDomain,
  questionsDomain,
  sponsorsDomain,
  sponsorResultsDomain,
  enquiriesDomain,
  leadsDomain,
  newsDomain,
  resourcesDomain,
  galleryDomain,
  pollsDomain,
  certificatesDomain,
  networkingDomain,
  chatDomain,
  signInDomain,
];
