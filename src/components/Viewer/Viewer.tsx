import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailsSheet } from '@/components/DetailsSheet/DetailsSheet';
import { browsingWording } from '@/constants/wording/browsing';
import type { ItemAction } from '@/hooks/actions/useItemActions';
import { useBars } from '@/hooks/viewer/useBars';
import { usePlayback } from '@/hooks/viewer/usePlayback';
import { useStageMotion } from '@/hooks/viewer/useStageMotion';
import type { Paging } from '@/hooks/viewer/useViewedItem';

import { ActionRow } from './ActionRow';
import { Stage } from './Stage';
import { VideoControls } from './VideoControls';
import { ViewerBars } from './ViewerBars';

interface ViewerProps {
  paging: Paging;
  actions: readonly ItemAction[];
  onAction: (action: ItemAction) => void;
  onClose: () => void;
}

/** The one viewer, for any list: its pages, the bars over them, and the details. */
export function Viewer({ paging, actions, onAction, onClose }: ViewerProps): ReactNode {
  const item = paging.items[paging.index]!;
  const playback = usePlayback(item);
  const motion = useStageMotion();
  const bars = useBars(playback);
  const [showsDetails, setShowsDetails] = useState(false);

  return (
    <View
      testID="viewer"
      role="dialog"
      aria-modal
      aria-label={browsingWording.viewer.name}
      style={styles.fill}
    >
      <StatusBar style="light" />
      {/* Android would otherwise make this view only while it is hidden, and move the playing video in and out of it. */}
      <View aria-hidden={showsDetails} collapsable={false} style={styles.fill}>
        <Stage paging={paging} motion={motion} playback={playback} onTap={bars.toggle} onClose={onClose} />
        {bars.areShown && (
          <ViewerBars paging={paging} pull={motion.pull} onHold={bars.setHeld} onClose={onClose}>
            {item.mediaType === 'video' && <VideoControls key={item.id} item={item} playback={playback} />}
            <ActionRow
              item={item}
              actions={actions}
              onAction={onAction}
              onDetails={() => setShowsDetails(true)}
            />
          </ViewerBars>
        )}
      </View>
      {showsDetails && <DetailsSheet item={item} onClosed={() => setShowsDetails(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
