import { createContext } from 'react';

import type { Client } from '@/services/client';

export const ClientContext = createContext<Client | null>(null);
