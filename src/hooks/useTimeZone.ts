import { useCalendars } from 'expo-localization';

/** The phone's IANA time zone, which decides the day and month of a purchase. */
export function useTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}
