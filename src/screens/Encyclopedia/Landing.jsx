import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import Flower from 'lucide-react-native/icons/flower-2';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import {View} from 'react-native';
import {getAwardWinners} from '../../catalog/lookups';
import Chip from '../../components/Chip';
import Deferred from '../../components/Deferred';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import NoteTile from '../../components/NoteTile';
import PerfumeCard, {VISIBLE_CARD_COUNT} from '../../components/PerfumeCard';
import Rail from '../../components/Rail';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import HouseRail from './HouseRail';

const FEATURED_NOTE_IDS = [
  'oud',
  'rose',
  'saffron',
  'vanilla',
  'iris',
  'jasmine',
  'amber',
  'musk',
  'bergamot',
  'sandalwood',
];
const AWARD_WINNER_COUNT = 8;
const DIRECTORY_ICONS = {brands: Building, perfumers: Users, notes: Flower};

function Landing({onSelectFamily}) {
  const navigation = useNavigation();
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const openDirectory = recordKind =>
    navigation.navigate('Directory', {recordKind});

  return (
    <ScrollContent gap="md">
      <Section
        title={t('search.landing.notes')}
        onSeeAll={() => openDirectory('notes')}>
        <Rail>
          {FEATURED_NOTE_IDS.map(noteId => (
            <NoteTile
              key={noteId}
              note={catalog.notesById.get(noteId)}
              size={60}
            />
          ))}
        </Rail>
      </Section>
      <Section
        title={t('search.landing.awardWinners')}
        onSeeAll={() => navigation.navigate('AwardWinners')}>
        <Rail visibleCount={VISIBLE_CARD_COUNT}>
          {getAwardWinners(catalog)
            .slice(0, AWARD_WINNER_COUNT)
            .map(perfume => (
              <PerfumeCard
                key={perfume.id}
                perfume={perfume}
                ribbonTitle={t('search.landing.winner')}
              />
            ))}
        </Rail>
      </Section>
      <Deferred>
        <HouseRail brandKind="gulf" />
        <Section title={t('search.landing.families')}>
          <Rail gap="sm">
            {catalog.families.map(family => (
              <Chip
                key={family.id}
                title={localize(family)}
                onPress={() => onSelectFamily(family.id)}
              />
            ))}
          </Rail>
        </Section>
        <HouseRail brandKind="specialized" />
        <Section title={t('search.landing.directories')}>
          <View>
            {Object.entries(DIRECTORY_ICONS).map(([recordKind, icon]) => (
              <ListRow
                key={recordKind}
                title={t(`search.directories.${recordKind}`)}
                subtitle={t(`search.directoryCounts.${recordKind}`, {
                  count: catalog[recordKind].length,
                })}
                leading={<IconTile icon={icon} />}
                hasChevron
                onPress={() => openDirectory(recordKind)}
              />
            ))}
          </View>
        </Section>
      </Deferred>
    </ScrollContent>
  );
}

export default memo(Landing);
