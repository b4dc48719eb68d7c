import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '@/components/Toast';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type ShowToast = (content: ToastContent) => void;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null);
  // Moving a screen reader's focus to the action can take longer than any timeout.
  const isPersistent = useIsScreenReaderEnabled() && content?.action !== undefined;

  // Unlike `useAnnouncement`, this also announces a message that repeats the previous one.
  useEffect(() => {
    if (content) AccessibilityInfo.announceForAccessibility(content.message);
  }, [content]);

  useEffect(() => {
    if (!content || isPersistent) return undefined;
    const hasLongDuration = content.kind === 'error' || content.action !== undefined;
    const timeout = setTimeout(
      () => setContent(null),
      hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [content, isPersistent]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && (
        <Toast {...content} isPersistent={isPersistent} onDismiss={() => setContent(null)} />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
