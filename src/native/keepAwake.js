import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'nafha';

export const keepAwake = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
