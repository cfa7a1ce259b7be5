import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { createRequiredContext } from '../../createRequiredContext';
import type { ButtonVariant } from '../primitives/Button';

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  /** Runs after the dialog has closed. */
  onPress?: () => void;
}

export interface DialogOptions {
  title: string;
  message?: string;
  /** Shown between the message and the actions. */
  content?: ReactNode;
  actions: DialogAction[];
  /** Runs when a backdrop press or Android Back closes the dialog. */
  onDismiss?: () => void;
}

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  /** The first dialog is visible and the rest wait for it. */
  dialogs: DialogOptions[];
  toast: ToastOptions | null;
  /** The height of what the focused screen pins above the tab bar. Toasts stay above it. */
  dockHeight: number;
  openSheetCount: number;
}

export function createOverlayStore() {
  const store = createStore<OverlayState>(() => ({
    dialogs: [],
    toast: null,
    dockHeight: 0,
    openSheetCount: 0,
  }));

  const actions = {
    showDialog: (dialog: DialogOptions) => {
      store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
    },
    closeDialog: (dialog: DialogOptions) => {
      store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other !== dialog) }));
    },
    showToast: (toast: ToastOptions) => {
      store.setState({ toast });
    },
    hideToast: () => {
      store.setState({ toast: null });
    },
    setDockHeight: (dockHeight: number) => {
      store.setState({ dockHeight });
    },
    /** Counts a sheet as open until the returned function is called. */
    registerSheet: () => {
      store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
      return () => {
        store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
      };
    },
  };

  return { store, actions };
}

type OverlayStore = ReturnType<typeof createOverlayStore>;

const [OverlayContext, useOverlayStore] = createRequiredContext<OverlayStore>('Overlay');

export { OverlayContext };

export function useOverlayActions(): OverlayStore['actions'] {
  return useOverlayStore().actions;
}

export function useOverlayState<Selection>(
  selector: (state: OverlayState) => Selection,
): Selection {
  return useStore(useOverlayStore().store, selector);
}
