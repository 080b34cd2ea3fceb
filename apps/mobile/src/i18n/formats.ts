import {
  dateToDay,
  type Day,
  DAY_MS,
  daysBetween,
  dayToDate,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  type TimeOfDay,
} from '@baton/domain';

import { type Translate } from './translator';

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

// Winter and summer, because two zones may agree in only one of them.
const ZONE_PROBES = [Date.UTC(2027, 0), Date.UTC(2027, 6)];

export interface Formats {
  day(day: Day, style?: keyof typeof DAY_STYLES): string;
  /** "Today", "Tomorrow", "Friday" within the coming week, else the date. */
  relativeDay(day: Day, today: Day): string;
  time(time: TimeOfDay): string;
  /** The day of an instant on this device, with its year. */
  date(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** "4 h 15 min" */
  duration(minutes: number): string;
  /** "12:04" or "1:12:04" */
  stopwatch(elapsedMs: number): string;
  /** "2 hours ago" */
  ago(instant: Instant, now: number): string;
  /** `amount` is in whole units, such as euros. */
  price(amount: number, currency: string): string;
  number(value: number): string;
}

/** Uses only DateTimeFormat and NumberFormat, which is all the Intl that Hermes has for this. */
export function formatsFor(locale: string, t: Translate): Formats {
  // Making a formatter is slow, and a list asks for one per row.
  const formatters = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  let formattersZone = '';
  const styled = (date: Date, style: Intl.DateTimeFormatOptions): string => {
    // A formatter keeps the zone it was made in, and the device may have travelled since.
    const zone = ZONE_PROBES.map((instant) => new Date(instant).getTimezoneOffset()).join();
    if (zone !== formattersZone) formatters.clear();
    formattersZone = zone;
    const formatter = formatters.get(style) ?? new Intl.DateTimeFormat(locale, style);
    formatters.set(style, formatter);
    return formatter.format(date);
  };
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const day: Formats['day'] = (value, style = 'short') =>
    styled(dayToDate(value), DAY_STYLES[style]);
  const date: Formats['date'] = (instant) => day(dateToDay(new Date(instant)), 'withYear');

  return {
    day,
    date,
    relativeDay(value, today) {
      const ahead = daysBetween(today, value);
      if (ahead === -1) return t('common.yesterday');
      if (ahead === 0) return t('common.today');
      if (ahead === 1) return t('common.tomorrow');
      if (ahead > 1 && ahead < 7) return day(value, 'weekday');
      return day(value, value.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
    },
    time: (time) => styled(new Date(`2001-01-15T${time}:00`), TIME_STYLE),
    dateTime: (instant) =>
      t('common.dayAndTime', {
        day: styled(new Date(instant), DAY_STYLES.short),
        time: styled(new Date(instant), TIME_STYLE),
      }),
    duration(total) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      return t(minutes ? 'common.hoursAndMinutes' : 'common.hours', { hours, minutes });
    },
    stopwatch(elapsedMs) {
      const elapsed = Math.max(0, elapsedMs);
      const hours = Math.floor(elapsed / HOUR_MS);
      const minutesAndSeconds = new Date(elapsed).toISOString().slice(14, 19);
      return hours ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
    },
    ago(instant, now) {
      const elapsed = now - Date.parse(instant);
      const inUnits = (unit: number): { count: number } => ({ count: Math.floor(elapsed / unit) });
      if (elapsed < MINUTE_MS) return t('common.justNow');
      if (elapsed < HOUR_MS) return t('common.minutesAgo', inUnits(MINUTE_MS));
      if (elapsed < DAY_MS) return t('common.hoursAgo', inUnits(HOUR_MS));
      return elapsed < 7 * DAY_MS ? t('common.daysAgo', inUnits(DAY_MS)) : date(instant);
    },
    price: (amount, currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
      }).format(amount),
    number: (value) => numbers.format(value),
  };
}
