import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';

import { useAppServices } from '@/providers/servicesContext';
import type { VaultStatus } from '@/services/vault/vaultLock';
import { useVault } from '@/stores/vaultStore';

/** For the vault's screen: asks on arrival, locks on leaving, and closes what lies over it when it locks. */
export function useVaultVisit(): VaultStatus {
  const { vault } = useAppServices().shelves;
  const navigation = useNavigation();
  const status = useVault((state) => state.status);

  useEffect(() => {
    void vault.unlock();
    return vault.lock;
  }, [vault]);

  useLayoutEffect(() => {
    const routes = navigation.getState()?.routes ?? [];
    if (status !== 'open' && routes[routes.length - 1]?.name === 'Viewer') {
      navigation.dispatch(StackActions.popTo('Vault'));
    }
  }, [status, navigation]);

  return status;
}
