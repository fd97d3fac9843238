import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import AppList from '../../components/AppList';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useLanguage} from '../../context/LanguageContext';
import {useQuery} from '../../hooks/useQuery';
import {listStories} from '../../queries/stories';
import StoryCard from './StoryCard';

function StoriesScreen({navigation}) {
  const {t} = useLanguage();
  const storiesQuery = useQuery(listStories);
  const openForm = storyId => navigation.navigate('StoryForm', {storyId});

  return (
    <Screen>
      <Header title={t('more.routes.Stories')} />
      <Column isFlexible>
        <QueryView query={storiesQuery}>
          {stories => (
            <AppList
              data={stories}
              renderItem={({item}) => (
                <StoryCard story={item} onPress={() => openForm(item.id)} />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon={Quote}
                  title={t('knowledge.stories.empty')}
                  message={t('knowledge.stories.emptyHint')}
                />
              }
            />
          )}
        </QueryView>
      </Column>
      <BottomBar>
        <Button
          icon={Plus}
          title={t('knowledge.stories.add')}
          isFlexible
          onPress={() => openForm(null)}
        />
      </BottomBar>
    </Screen>
  );
}

export default StoriesScreen;
