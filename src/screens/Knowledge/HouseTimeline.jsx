import {View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import TimelineItem from '../../components/TimelineItem';
import {useLanguage} from '../../context/LanguageContext';
import KnowledgeBody from './KnowledgeBody';

function HouseTimeline({events}) {
  const {localize} = useLanguage();

  return (
    <View>
      {events.map((event, index) => (
        <TimelineItem
          key={event.id}
          marker={<Badge tone="accent" title={event.year} />}
          isLast={index === events.length - 1}>
          <AppText role="heading" variant="subtitle">
            {localize(event, 'title')}
          </AppText>
          <KnowledgeBody item={event} />
        </TimelineItem>
      ))}
    </View>
  );
}

export default HouseTimeline;
