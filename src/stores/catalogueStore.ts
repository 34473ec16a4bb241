import { create } from 'zustand';

import { emptyCatalogue, type Catalogue } from '@/services/library/libraryLoader';

/** The device's library, newest first, as the loader last published it. */
export const useCatalogue = create<Catalogue>(() => emptyCatalogue);
