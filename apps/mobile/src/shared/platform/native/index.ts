import type { PlatformAdapters } from '../types';
import { bluetooth } from './bluetooth';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { documents } from './documents';
import { feedback } from './feedback';
import { files } from './files';
import { location } from './location';
import { secureStorage } from './secure-storage';
import { system } from './system';

export const nativeAdapters: PlatformAdapters = {
  bluetooth,
  camera,
  connectivity,
  documents,
  feedback,
  files,
  location,
  secureStorage,
  system,
};
