import Droplet from 'lucide-react-native/icons/droplet';
import Icon from '../../../components/Icon';
import ProgressRing from '../../../components/ProgressRing';
import {useLanguage} from '../../../context/LanguageContext';
import {useProfile} from '../../../context/ProfileContext';
import {getWaterProgress} from '../../../domain/water';

/** Shows totalMl against the profile's goal; children go under the droplet. */
function WaterRing({totalMl, children, ...ringProps}) {
  const {t} = useLanguage();
  const {profile} = useProfile();
  const goalMl = profile.waterGoalMl;

  return (
    <ProgressRing
      percent={getWaterProgress(totalMl, goalMl).percent}
      label={t('wellbeing.water.progress', {totalMl, goalMl})}
      {...ringProps}>
      <Icon glyph={Droplet} size={18} color="accent" />
      {children}
    </ProgressRing>
  );
}

export default WaterRing;
