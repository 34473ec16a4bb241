import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { Thumbnail } from '@/components/Thumbnail/Thumbnail';
import { corner, overPhoto, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { albumTitle, type FolderAlbum } from '@/models/albums';
import { countLabel } from '@/utils/format';

export const ALBUM_GAP = 10;
const FADE = ['rgba(15, 17, 20, 0)', overPhoto.scrim] as const;

export function AlbumTile({ album, height }: { album: FolderAlbum; height: number }): ReactNode {
  const styles = useSheet();
  const navigation = useNavigation();
  const { folder, cover, place, itemCount } = album;
  const title = albumTitle(album);
  return (
    <Tappable
      testID={`album:${folder.path}`}
      label={`${title}, ${countLabel(itemCount)}`}
      style={[styles.card, { height }]}
      onPress={() => navigation.navigate('Album', { folderId: folder.id, title })}
    >
      <Thumbnail item={cover} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={FADE} style={styles.fade} />
      <View style={styles.caption}>
        <Label variant="bodyStrong" tone="overPhoto" numberOfLines={2}>
          {folder.title}
        </Label>
        {place !== null && (
          <Label variant="caption" tone="overPhoto" numberOfLines={2}>
            {place}
          </Label>
        )}
        <Label variant="caption" tone="overPhoto">
          {countLabel(itemCount)}
        </Label>
      </View>
    </Tappable>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  card: {
    justifyContent: 'flex-end',
    margin: ALBUM_GAP / 2,
    overflow: 'hidden',
    borderRadius: corner.lg,
    backgroundColor: colors.well,
  },
  fade: { height: space.xl },
  caption: { paddingHorizontal: 12, paddingBottom: 10, backgroundColor: overPhoto.scrim },
}));
