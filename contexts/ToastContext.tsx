import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '@/components/Toast';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type ShowToast = (content: ToastContent) => void;

const TOAST_DURATIONS_MS: Record<ToastContent['kind'], number> = { success: 3000, error: 8000 };

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return undefined;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(() => setContent(null), TOAST_DURATIONS_MS[content.kind]);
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
