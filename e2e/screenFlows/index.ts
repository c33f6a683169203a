import { visitBrowsingScreens } from './browsingScreens';
import { visitFirstRunScreens } from './firstRunScreens';
import { visitLoggingScreens } from './loggingScreens';
import { visitStorageScreens } from './storageScreens';
import { visitSyncScreens } from './syncScreens';

/** Together these reach every screen and state. Screenshots and accessibility checks share them. */
export const SCREEN_FLOWS = [
  { name: 'first run', needsSample: false, visitScreens: visitFirstRunScreens },
  { name: 'logging', needsSample: true, visitScreens: visitLoggingScreens },
  { name: 'browsing', needsSample: true, visitScreens: visitBrowsingScreens },
  { name: 'storage', needsSample: true, visitScreens: visitStorageScreens },
  { name: 'sync', needsSample: true, visitScreens: visitSyncScreens },
];
