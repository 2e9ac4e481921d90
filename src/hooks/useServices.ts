import { createContext, useContext } from 'react';
import type { Services } from '../redux';
import type { Phone } from '../types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor.');
  }
  return services;
}

export function usePhone(): Phone {
  return useServices().phone;
}
