import type { EventSummary } from '@event-companion/contract';
import { Platform } from 'react-native';

/** From this version of iOS, as on Android, the system's form needs no access to the calendar. */
const IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's form for a new calendar entry, filled in. A share sheet would offer no calendar for an .ics file. */
export async function addToCalendar(event: EventSummary, url: string): Promise<void> {
  const calendar = await import('expo-calendar');
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_WITHOUT_PERMISSION) {
    const { granted } = await calendar.requestCalendarPermissionsAsync();
    if (!granted) throw new Error('Allow access to the calendar in Settings first.');
  }
  await calendar.createEventInCalendarAsync({
    title: event.title,
    location: event.venue,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: event.timezone,
    notes: url,
  });
}
