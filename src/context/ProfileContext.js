import {createContext, useContext} from 'react';

export const ProfileContext = createContext(null);

/** Returns {profile, profiles, selectProfile}; profile is null until one is selected. */
export function useProfile() {
  return useContext(ProfileContext);
}
