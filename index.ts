import { registerRootComponent } from 'expo';

import { GalleryApp } from '@/navigation/GalleryApp';

registerRootComponent(GalleryApp);
