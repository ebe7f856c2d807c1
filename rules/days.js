import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day is a local calendar date written "2027-01-06"; days compare as strings. */
export const dayOf = (moment) => formatISO(moment, { representation: 'date' });

export const dayAfter = (day, count = 1) => dayOf(addDays(parseISO(day), count));

/** A local time of day, "HH:MM". */
export const clockTimeOf = (moment) => formatISO(moment, { representation: 'time' }).slice(0, 5);

export const momentOn = (day, clockTime = '00:00') => parseISO(`${day}T${clockTime}`);

export const lastMomentOn = (day) => endOfDay(parseISO(day));
