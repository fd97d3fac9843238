import {
  MAXIMUM_LONG_TEXT_LENGTH,
  MAXIMUM_TITLE_LENGTH,
  validateText,
} from './text';

export const STORY_KINDS = ['story', 'quote'];

export function validateStory({text, source}) {
  return {
    text: validateText(text, {
      maximumLength: MAXIMUM_LONG_TEXT_LENGTH,
      isRequired: true,
    }),
    source: validateText(source, {maximumLength: MAXIMUM_TITLE_LENGTH}),
  };
}
