import {v4 as createId} from 'uuid';
import ChoiceField from '../../components/ChoiceField';
import DeleteAction from '../../components/DeleteAction';
import FormScreen from '../../components/FormScreen';
import RecordLoader from '../../components/RecordLoader';
import TextField from '../../components/TextField';
import {useLanguage} from '../../context/LanguageContext';
import {STORY_KINDS, validateStory} from '../../domain/stories';
import {useForm} from '../../hooks/useForm';
import {useQuery} from '../../hooks/useQuery';
import {deleteStory, getStory, saveStory} from '../../queries/stories';

function StoryForm({story}) {
  const {t} = useLanguage();
  const form = useForm({
    initialValues: () => ({
      id: createId(),
      kind: STORY_KINDS[0],
      text: '',
      ...story,
      source: story?.source ?? '',
    }),
    validate: validateStory,
    saveFunction: saveStory,
  });

  return (
    <FormScreen
      form={form}
      title={story ? t('knowledge.stories.edit') : t('knowledge.stories.add')}
      headerActions={
        story && (
          <DeleteAction
            record={story}
            label={t('common.delete')}
            deleteFunction={deleteStory}
            restoreFunction={saveStory}
            getMessage={({kind}) => t(`knowledge.stories.deleted.${kind}`)}
            onDeleted={form.finish}
          />
        )
      }>
      <ChoiceField
        label={t('knowledge.stories.kind')}
        options={STORY_KINDS}
        getTitle={kind => t(`knowledge.stories.kinds.${kind}`)}
        {...form.getFieldProps('kind')}
      />
      <TextField
        label={t('knowledge.stories.text')}
        placeholder={t(`knowledge.stories.placeholders.${form.values.kind}`)}
        isMultiline
        rows={7}
        {...form.getFieldProps('text')}
      />
      <TextField
        label={t('knowledge.stories.source')}
        placeholder={t('knowledge.stories.sourcePlaceholder')}
        {...form.getFieldProps('source')}
      />
    </FormScreen>
  );
}

/** params.storyId is null for a new story. */
function StoryFormScreen({route}) {
  const storyQuery = useQuery(getStory, route.params.storyId);

  return (
    <RecordLoader query={storyQuery}>
      {story => <StoryForm story={story} />}
    </RecordLoader>
  );
}

export default StoryFormScreen;
