import type { ListSource } from './listSource';

export type TabRoutes = {
  Timeline: undefined;
  Albums: undefined;
  Search: undefined;
  Library: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  Album: { folderId: string; title: string };
  Favourites: undefined;
  Bin: undefined;
  Vault: undefined;
  Settings: undefined;
  /** `index` is where the item stood when it was tapped, which spares a search of the list. */
  Viewer: { source: ListSource; itemId: string; index: number };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
