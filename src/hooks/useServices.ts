import { createContext, useContext } from 'react';

import type { AppPlatform } from '../platform/platform';
import type { Services } from '../services/createServices';

type Dependencies = { platform: AppPlatform; services: Services };

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('DependenciesContext has no provider; render the component inside App');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function usePlatform(): AppPlatform {
  return useDependencies().platform;
}
