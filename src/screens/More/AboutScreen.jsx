import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Image from 'lucide-react-native/icons/image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import {View} from 'react-native';
import iconAuthors from '../../../data/icon-authors.json';
import {version} from '../../../package.json';
import Accordion from '../../components/Accordion';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useLanguage} from '../../context/LanguageContext';
import WelcomeBanner from '../Profiles/WelcomeBanner';

const TOPIC_ICONS = {
  privacy: ShieldCheck,
  images: Image,
  text: BookOpen,
  headache: HeartPulse,
  credits: Type,
};

function AboutScreen() {
  const {t} = useLanguage();

  return (
    <Screen>
      <Header title={t('more.routes.About')} />
      <ScrollContent gap="xs" isInset>
        <WelcomeBanner height={148} subtitle={t('about.meaning')} />
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('about.version', {version})}
        </AppText>
        <View>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <Accordion
              key={topic}
              title={t(`about.topics.${topic}.title`)}
              leading={<IconTile icon={icon} size={36} />}
              isInitiallyOpen={topic !== 'credits'}>
              <AppText variant="paragraph">
                {t(`about.topics.${topic}.body`, {
                  iconAuthors: iconAuthors.join(', '),
                })}
              </AppText>
            </Accordion>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

export default AboutScreen;
