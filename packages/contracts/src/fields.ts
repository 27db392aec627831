import { z } from 'zod';

// PostgreSQL returns ids in lower case, and ids are compared as text.
export const idSchema = z.guid('This is not a valid id').toLowerCase();

/** A day on the calendar, `YYYY-MM-DD`. It is never an instant, so no time zone can shift it. */
export const calendarDateSchema = z.iso
  .date('Enter a real date')
  .refine((date) => date >= '1900' && date < '2200', 'Enter a year from 1900 to 2199');
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const instantSchema = z.iso.datetime();

/** Trimmed text that may be empty. */
export function optionalText(max: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en')} characters`)
    .refine((value) => !value.includes('\0'), 'This text has a character that cannot be saved');
}

/** Trimmed text that must be filled in. `whenEmpty` is the error, such as "Enter a title". */
export function requiredText(max: number, whenEmpty: string): z.ZodPipe<z.ZodString, z.ZodString> {
  return z.string(whenEmpty).trim().min(1, whenEmpty).pipe(optionalText(max));
}

const BAD_EMAIL = 'Enter an e-mail address such as you@company.com';

export const emailSchema = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email(BAD_EMAIL));

export const timeZoneSchema = z.string('Choose a time zone').refine((timeZone) => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}, 'Choose a time zone such as Europe/London');
