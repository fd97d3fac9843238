import {cleanTypedText, countCharacters} from './text';

export const MINIMUM_PASSWORD_LENGTH = 8;

const DELETION_WORDS = ['DELETE', 'حذف'];

/** Passwords are compared in NFC, as the key derivation reads them, and are never trimmed. */
export function validateNewPassword({password, repeatedPassword}) {
  const normalizedPassword = password.normalize('NFC');
  return {
    password:
      countCharacters(normalizedPassword) >= MINIMUM_PASSWORD_LENGTH
        ? undefined
        : {
            key: 'settings.password.tooShort',
            values: {minimumLength: MINIMUM_PASSWORD_LENGTH},
          },
    repeatedPassword:
      repeatedPassword.normalize('NFC') === normalizedPassword
        ? undefined
        : {key: 'settings.password.mismatch'},
  };
}

export function validateExistingPassword({password}) {
  return {password: password ? undefined : {key: 'common.errors.required'}};
}

/** Accepts the word of either language, in any case. */
export function validateDeletionWord({word}) {
  const isMatch = DELETION_WORDS.includes(cleanTypedText(word).toUpperCase());
  return {word: isMatch ? undefined : {key: 'settings.deleteAll.wrongWord'}};
}
