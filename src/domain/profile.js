import {validateText} from './text';

export const MAXIMUM_PROFILE_NAME_LENGTH = 30;
export const PROFILE_EMOJIS = [
  '🌿',
  '🌹',
  '🌸',
  '🌙',
  '⭐',
  '🦅',
  '🐎',
  '🦋',
  '🌴',
  '☕',
  '💎',
  '🔥',
];

export function validateProfile({name}) {
  return {
    name: validateText(name, {
      maximumLength: MAXIMUM_PROFILE_NAME_LENGTH,
      isRequired: true,
    }),
  };
}
