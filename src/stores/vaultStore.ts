import { create } from 'zustand';

import type { VaultStatus } from '@/services/vault/vaultLock';

export const useVault = create<{ status: VaultStatus }>(() => ({ status: 'locked' }));
