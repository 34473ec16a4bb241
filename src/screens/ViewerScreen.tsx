import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Viewer } from '@/components/Viewer/Viewer';
import { useItemActions } from '@/hooks/actions/useItemActions';
import { useViewedItem } from '@/hooks/viewer/useViewedItem';
import type { StackRoutes } from '@/models/routes';

export function ViewerScreen({ route }: NativeStackScreenProps<StackRoutes, 'Viewer'>): ReactNode {
  const { paging, act, close } = useViewedItem(route.params);
  const actions = useItemActions(route.params.source);
  useEffect(() => Keyboard.dismiss(), []);

  return paging && <Viewer paging={paging} actions={actions} onAction={act} onClose={close} />;
}
