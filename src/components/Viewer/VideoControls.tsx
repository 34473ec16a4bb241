import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { Label } from '@/components/Label/Label';
import { overPhoto, palettes, space, TOUCH_TARGET } from '@/constants/theme';
import { browsingWording } from '@/constants/wording/browsing';
import type { Playback } from '@/hooks/viewer/Playback';
import type { MediaItem } from '@/models/media';
import { clockLabel } from '@/utils/format';

const wording = browsingWording.viewer;
const { accent } = palettes.dark;

export function VideoControls({ item, playback }: { item: MediaItem; playback: Playback }): ReactNode {
  const { hasFailed, isPlaying, isMuted, elapsedMs, totalMs } = useStore(playback.state);
  // While the thumb is held, the player's own time would pull it back.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  if (hasFailed) return null;

  const total = totalMs || (item.durationMs ?? 0);
  const elapsed = Math.min(elapsedMs, total);
  return (
    <View style={styles.controls}>
      <GlyphButton
        label={isPlaying ? wording.pause : wording.play}
        glyph={isPlaying ? 'pause' : 'play'}
        tone="overPhoto"
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <Label testID="elapsed-time" variant="badge" tone="overPhoto" style={styles.time}>
        {clockLabel(elapsed)}
      </Label>
      <Slider
        aria-label={wording.seek}
        aria-valuemin={0}
        aria-valuemax={Math.round(total / 1000)}
        aria-valuenow={Math.round(elapsed / 1000)}
        value={heldAt ?? elapsed}
        maximumValue={total || 1}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={overPhoto.text}
        thumbTintColor={accent}
        style={styles.slider}
        onSlidingStart={setHeldAt}
        onValueChange={(time) => playback.seek(time)}
        onSlidingComplete={(time) => {
          playback.seek(time);
          setHeldAt(null);
        }}
      />
      <Label testID="total-time" variant="badge" tone="overPhoto" style={styles.time}>
        {clockLabel(total)}
      </Label>
      <GlyphButton
        label={isMuted ? wording.unmute : wording.mute}
        glyph={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        tone="overPhoto"
        onPress={playback.toggleMute}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingTop: space.xs },
  slider: { flex: 1, height: TOUCH_TARGET, marginHorizontal: space.sm },
  time: { fontVariant: ['tabular-nums'] },
});
