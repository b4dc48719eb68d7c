import { z } from 'zod';

import { timestampSchema } from './record';

/** What a notification is about. The platform stores it and returns it with each response. */
export const reminderSubjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dose'),
    petId: z.string(),
    petName: z.string(),
    therapyId: z.string(),
    therapyName: z.string(),
    scheduledAt: timestampSchema,
    doseAmount: z.number(),
    doseUnit: z.string(),
  }),
  z.object({ kind: z.literal('check_in') }),
  /** Ends a plan that was cut short, and asks the owner to open the app. */
  z.object({ kind: z.literal('renewal') }),
]);

export type ReminderSubject = z.infer<typeof reminderSubjectSchema>;

/** `dailyTime` is the local `HH:mm`. Null is a one-time notification. */
export type ReminderRepeat = { dailyTime: string } | null;

export type Reminder = {
  id: string;
  fireAt: string;
  repeat: ReminderRepeat;
  subject: ReminderSubject;
};
