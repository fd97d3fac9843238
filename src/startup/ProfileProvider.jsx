import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {ProfileContext} from '../context/ProfileContext';
import {useSnackbar} from '../context/SnackbarContext';
import {ThemeProvider} from '../context/ThemeContext';
import {useDeviceQuery} from '../hooks/useQuery';
import {useSaveSetting} from '../hooks/useSaveSetting';
import {listProfiles} from '../queries/profiles';
import FailureScreen from './FailureScreen';

function ProfileProvider({children}) {
  const {data: profiles, hasError, retry} = useDeviceQuery(listProfiles);
  const saveSetting = useSaveSetting();
  const showSnackbar = useSnackbar();
  const [profileId, setProfileId] = useState(null);
  const profile = profiles?.find(({id}) => id === profileId) ?? null;
  const saveLastProfileId = useEffectEvent(id =>
    saveSetting('lastProfileId', id),
  );

  useEffect(() => {
    if (profileId) {
      saveLastProfileId(profileId);
    }
  }, [profileId]);

  const selectProfile = useCallback(
    id => {
      // One profile's message and Undo action must not reach the next profile.
      showSnackbar(null);
      setProfileId(id);
    },
    [showSnackbar],
  );
  const value = useMemo(
    () => ({profile, profiles, selectProfile}),
    [profile, profiles, selectProfile],
  );

  if (hasError) {
    return <FailureScreen kind="database" onRetry={retry} />;
  }
  return (
    profiles && (
      <ProfileContext value={value}>
        <ThemeProvider profileColor={profile?.color}>{children}</ThemeProvider>
      </ProfileContext>
    )
  );
}

export default ProfileProvider;
