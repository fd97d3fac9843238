import StoriesScreen from '../Stories/StoriesScreen';
import StoryFormScreen from '../Stories/StoryFormScreen';
import KnowledgeScreen from './KnowledgeScreen';
import TimelineScreen from './TimelineScreen';

export const KNOWLEDGE_ROUTES = {
  Knowledge: KnowledgeScreen,
  Timeline: TimelineScreen,
  Stories: StoriesScreen,
  StoryForm: StoryFormScreen,
};
