import Trophy from 'lucide-react-native/icons/trophy';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';

function AwardList({awards}) {
  const {localize} = useLanguage();
  if (awards.length === 0) {
    return null;
  }

  return (
    <Card fill="warningSurface">
      {awards.map((award, index) => (
        <Row key={index} gap="md">
          <Icon glyph={Trophy} size={18} color="warning" />
          <Column isFlexible>
            <AppText variant="detail" weight="medium" color="warning">
              {joinFacts([localize(award, 'title'), award.year])}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export default AwardList;
