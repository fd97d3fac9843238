import {useDeferredValue} from 'react';
import OverlayHost from '../components/OverlayHost';
import SnackbarHost from '../components/SnackbarHost';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import MedalCelebration from '../screens/Medals/MedalCelebration';
import MeditationMonitor from '../screens/Wellbeing/MeditationMonitor';
import RootStack from './RootStack';

function RootNavigator() {
  const {profile} = useProfile();
  // The navigators draw nothing that depends on the direction, so they follow in a background render.
  const direction = useDeferredValue(useLanguage().direction);

  return (
    <>
      {/* The key discards every screen of the previous profile. */}
      <OverlayHost key={profile?.id}>
        <RootStack direction={direction} />
        {profile && <MedalCelebration />}
        {profile && <MeditationMonitor />}
      </OverlayHost>
      <SnackbarHost />
    </>
  );
}

export default RootNavigator;
