import { AssetField, MediaType, Query } from 'expo-media-library';

/** A new query of the index, which also holds audio, documents and folders. */
export const photosAndVideos = (): Query =>
  new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);

/** Rows with no value in that field come last. */
export const newestBy = (key: AssetField): Query => photosAndVideos().orderBy({ key, ascending: false });
