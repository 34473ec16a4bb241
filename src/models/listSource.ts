/** Names one of the app's lists, so that a grid and the viewer over it read the same items. */
export type ListSource =
  | { kind: 'timeline' }
  | { kind: 'album'; folderId: string }
  | { kind: 'search' }
  | { kind: 'favourites' }
  | { kind: 'bin' }
  | { kind: 'vault' };
