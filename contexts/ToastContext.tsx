import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '@/components/Toast';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type ShowToast = (content: ToastContent) => void;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return undefined;
    AccessibilityInfo.announceForAccessibility(content.message);
    const needsAttention = content.kind === 'error' || content.action !== undefined;
    const timeout = setTimeout(
      () => setContent(null),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
