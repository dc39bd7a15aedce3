import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/services';
import type { AppState } from '../store/appStore';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAppStore<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useServices().store, select);
}
