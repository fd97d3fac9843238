import {MAXIMUM_LONG_TEXT_LENGTH, validateText} from './text';

export function validateNutritionNote({text}) {
  return {
    text: validateText(text, {
      maximumLength: MAXIMUM_LONG_TEXT_LENGTH,
      isRequired: true,
    }),
  };
}
