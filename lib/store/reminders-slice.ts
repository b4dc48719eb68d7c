import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/lib/services';

type ReminderStatus = {
  /** Undefined until the first reconciliation. */
  permission?: NotificationPermission;
  hasPlannedReminders: boolean;
  hasFailure: boolean;
  /** Incremented to make the scheduler hand every reminder to the platform again. */
  generation: number;
};

const initialState: ReminderStatus = {
  hasPlannedReminders: false,
  hasFailure: false,
  generation: 0,
};

/** The outcome of the last reconciliation. It is not stored. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderStatusChanged(status, action: PayloadAction<Partial<ReminderStatus>>) {
      Object.assign(status, action.payload);
    },
    rescheduleRequested(status) {
      status.generation += 1;
    },
  },
  selectors: { selectReminderStatus: (status) => status },
});

export const { reminderStatusChanged, rescheduleRequested } = remindersSlice.actions;
export const { selectReminderStatus } = remindersSlice.selectors;
