import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useLanguage} from '../context/LanguageContext';
import Badge from './Badge';

const RISK_APPEARANCE = {
  high: {icon: TriangleAlert, tone: 'danger'},
  low: {icon: CircleAlert, tone: 'warning'},
  none: {icon: CircleMinus, tone: 'muted'},
  unknown: {icon: CircleQuestionMark, tone: 'muted'},
};

function RiskBadge({risk}) {
  const {t} = useLanguage();
  const level = t(`perfume.riskLevels.${risk}`);

  return (
    <Badge
      title={level}
      label={t('perfume.riskLabel', {level})}
      {...RISK_APPEARANCE[risk]}
    />
  );
}

export default RiskBadge;
