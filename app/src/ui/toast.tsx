import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';
import { ToastCard, toastDuration } from './ToastCard';
import { useToastOffset } from './toastOffset';

export function showToast(message: string, undo?: () => void): void {
  const id = toast.custom(<ToastCard message={message} undo={undo} dismiss={() => toast.dismiss(id)} />, {
    duration: toastDuration(undo),
  });
}

export const dismissToasts = (): void => void toast.dismiss();

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="bottom-center" offset={useToastOffset()} visibleToasts={1} />
    </GestureHandlerRootView>
  );
}
