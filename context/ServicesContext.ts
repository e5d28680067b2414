import { createContext, use } from 'react';

import type { Services } from '@/api/services';

export const ServicesContext = createContext<Services>({});

export const useServices = () => use(ServicesContext);
