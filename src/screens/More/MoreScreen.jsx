import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Quote from 'lucide-react-native/icons/quote';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import TabHeader from '../../components/TabHeader';
import {useLanguage} from '../../context/LanguageContext';

// Group name to route name to icon.
const MENU_GROUPS = {
  diary: {
    Insights: ChartColumn,
    Wellbeing: HeartPulse,
    Triggers: ShieldAlert,
    Medals: Award,
    Stories: Quote,
  },
  discover: {RecentReleases: Sparkles, Knowledge: Landmark},
  app: {Settings, About: Info},
};

function MoreScreen({navigation}) {
  const {t} = useLanguage();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScrollContent gap="sm">
        {Object.entries(MENU_GROUPS).map(([groupName, routeIcons]) => (
          <Section key={groupName} title={t(`more.groups.${groupName}`)}>
            <View>
              {Object.entries(routeIcons).map(([routeName, icon]) => (
                <ListRow
                  key={routeName}
                  label={t(`more.routes.${routeName}`)}
                  title={t(`more.routes.${routeName}`)}
                  subtitle={t(`more.hints.${routeName}`)}
                  leading={<IconTile icon={icon} />}
                  hasChevron
                  onPress={() => navigation.navigate(routeName)}
                />
              ))}
            </View>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

export default MoreScreen;
