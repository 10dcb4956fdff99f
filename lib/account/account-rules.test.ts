import {
  validateDisplayName,
  validateLogin,
  validateNewPassword,
  validateRecoveryEmail,
} from './account-rules';

test.each(['lune_42', ' Lune.42 ', 'famille@example.org'])('"%s" is a valid login', (login) => {
  expect(validateLogin(login)).toBeNull();
});

test.each(['', 'ab', 'two words', 'name@', 'a'.repeat(31)])(
  '"%s" is not a valid login',
  (login) => {
    expect(validateLogin(login)).toBe('login_invalid');
  },
);

test('a password needs 8 characters', () => {
  expect(['a'.repeat(7), 'a'.repeat(8)].map(validateNewPassword)).toEqual([
    'password_too_short',
    null,
  ]);
});

test('the password limit of 72 counts bytes, not characters', () => {
  expect(['é'.repeat(36), 'é'.repeat(37)].map(validateNewPassword)).toEqual([
    null,
    'password_too_long',
  ]);
});

test('the recovery address may be empty, but not malformed', () => {
  expect(['', 'famille@example'].map(validateRecoveryEmail)).toEqual([null, 'email_invalid']);
});

test('surrounding spaces do not count towards the length of a nickname', () => {
  expect(validateDisplayName(' a ')).toBe('display_name_length');
});
