import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast | null) => void;

// Two contexts, so that showing a toast re-renders only the host.
const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** The returned function replaces the current toast. Null hides it. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
