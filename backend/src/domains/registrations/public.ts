export { admitting, revertCheckIn } from './check-in';
export { credentialToken, findByCode, findRegistration, isActive, notRegistered, registrationType } from './look-up';
export {
  addRegistrations,
  announceAttendees,
  chooseTypes,
  registerOnBehalf,
  registrationClosed,
  tellImported,
} from './places';
export { admitWaiting, tellWaitingOfCancellation } from './waiting';
