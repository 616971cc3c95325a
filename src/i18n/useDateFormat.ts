import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';

import { useLanguage } from './useLanguage';

const DATE_FORMATS = {
  'pt-BR': {
    locale: ptBR,
    patterns: {
      day: 'd MMM',
      dayWithYear: 'd MMM yyyy',
      fullDay: 'PPPP',
      weekDayInitial: 'EEEEE',
      month: 'MMMM',
      shortMonthWithYear: 'MMM yyyy',
      monthWithYear: "MMMM 'de' yyyy",
      dateTime: "d 'de' MMM 'de' yyyy, HH:mm",
    },
  },
  en: {
    locale: enUS,
    patterns: {
      day: 'MMM d',
      dayWithYear: 'MMM d, yyyy',
      fullDay: 'EEEE, MMMM d, yyyy',
      weekDayInitial: 'EEEEE',
      month: 'MMMM',
      shortMonthWithYear: 'MMM yyyy',
      monthWithYear: 'MMMM yyyy',
      dateTime: 'MMM d, yyyy, h:mm a',
    },
  },
};

export type DateStyle = keyof (typeof DATE_FORMATS)['pt-BR']['patterns'];

/** Returns a function that formats an instant in the app's language and the phone's time zone. */
export function useDateFormat(): (instant: string | Date, style: DateStyle) => string {
  const { locale, patterns } = DATE_FORMATS[useLanguage()];
  return (instant, style) => format(instant, patterns[style], { locale });
}
