import type { ReactNode } from 'react';
import { toast, Toaster } from 'sonner';
import { TOAST_OFFSET, ToastCard, toastDuration } from './ToastCard';

export function showToast(message: string, undo?: () => void): void {
  toast.custom((id) => <ToastCard message={message} undo={undo} dismiss={() => toast.dismiss(id)} />, {
    duration: toastDuration(undo),
    style: { width: '100%' },
  });
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const offset = { bottom: TOAST_OFFSET, left: 0, right: 0 };
  return (
    <>
      {children}
      <Toaster position="bottom-center" offset={offset} mobileOffset={offset} visibleToasts={1} />
    </>
  );
}
