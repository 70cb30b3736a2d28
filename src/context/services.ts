import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AppClient } from '../auth/types';
import type { PlatformServices } from '../platform';
import type { PreferencesState } from './preferences-store';
import type { ToastState } from './toast-store';

/** What lives as long as the app does, signed in or not. */
export interface Services {
  platform: PlatformServices;
  client: AppClient;
  preferences: StoreApi<PreferencesState>;
  toasts: StoreApi<ToastState>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}

export function usePlatform(): PlatformServices {
  return useServices().platform;
}

export function useClient(): AppClient {
  return useServices().client;
}

export function usePreferences(): PreferencesState {
  return useStore(useServices().preferences);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useServices().toasts, (state) => state.showToast);
}

export function useHideToast(): ToastState['hideToast'] {
  return useStore(useServices().toasts, (state) => state.hideToast);
}
