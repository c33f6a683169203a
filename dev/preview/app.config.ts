import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Three Spoons',
  slug: 'three-spoons-preview',
  version,
  platforms: ['web'],
};

export default config;
