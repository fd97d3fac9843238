import {
  validateDeletionWord,
  validateNewPassword,
} from '../../src/domain/confirmations';

const validateRepeated = password =>
  validateNewPassword({password, repeatedPassword: password});

test.each([
  ['eight letters', 'abcdefgh'],
  ['eight emoji', '🌹'.repeat(8)],
  ['six letters between two spaces', ' abcdef '],
])('accepts a password of %s', (_name, password) => {
  expect(validateRepeated(password)).toEqual({});
});

test.each([
  ['seven letters', 'abcdefg'],
  ['seven emoji', '🌹'.repeat(7)],
  ['seven decomposed letters', 'e\u0301'.repeat(7)],
])('refuses a password of %s', (_name, password) => {
  expect(validateRepeated(password).password.key).toBe(
    'settings.password.tooShort',
  );
});

test('refuses a repetition that differs by a trailing space', () => {
  const errors = validateNewPassword({
    password: 'abcdefgh',
    repeatedPassword: 'abcdefgh ',
  });

  expect(errors.repeatedPassword.key).toBe('settings.password.mismatch');
});

test('accepts a repetition in another normalization form', () => {
  expect(
    validateNewPassword({
      password: 'caf\u00E9 oud',
      repeatedPassword: 'cafe\u0301 oud',
    }),
  ).toEqual({});
});

test.each(['DELETE', 'delete', ' Delete ', 'حذف', ' حذف\u00A0', '\u200Fحذف'])(
  'accepts the deletion word %j',
  word => {
    expect(validateDeletionWord({word})).toEqual({});
  },
);

test.each(['', 'DELET', 'DELETE ALL', 'DE LETE', 'احذف'])(
  'refuses the deletion word %j',
  word => {
    expect(validateDeletionWord({word}).word.key).toBe(
      'settings.deleteAll.wrongWord',
    );
  },
);
