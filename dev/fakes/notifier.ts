import type { NotificationPermission, Notifier } from '@/lib/services';

type PromptAnswer = Exclude<NotificationPermission, 'undetermined'>;

export type FakeNotifier = Notifier & {
  setPermission(permission: NotificationPermission): void;
  /** Sets the owner's answer to the system prompt. The default is `granted`. */
  setPromptAnswer(answer: PromptAnswer): void;
};

/** Starts `undetermined`. As on a phone, a request prompts only in that state. */
export function createFakeNotifier(): FakeNotifier {
  let currentPermission: NotificationPermission = 'undetermined';
  let promptAnswer: PromptAnswer = 'granted';

  return {
    permission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
      return currentPermission;
    },
    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
