// Each validator returns an error code of the `account` namespace, or null for a valid value.
// The limits are those of the API contract, which has the last word.

export const MAX_LOGIN_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_SUBJECT_COUNT = 40;

const MIN_DISPLAY_NAME_LENGTH = 2;
const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores what follows. */
const MAX_PASSWORD_BYTE_COUNT = 72;
const USERNAME_PATTERN = /^[a-z0-9._-]{3,30}$/i;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function validateLogin(login: string): 'login_invalid' | null {
  const isValid = [USERNAME_PATTERN, EMAIL_PATTERN].some((pattern) => pattern.test(login.trim()));
  return isValid ? null : 'login_invalid';
}

export function validateNewPassword(
  password: string,
): 'password_too_short' | 'password_too_long' | null {
  if ([...password].length < MIN_PASSWORD_LENGTH) return 'password_too_short';
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTE_COUNT
    ? 'password_too_long'
    : null;
}

/** The address is optional. */
export function validateRecoveryEmail(address: string): 'email_invalid' | null {
  return address.trim() === '' || EMAIL_PATTERN.test(address.trim()) ? null : 'email_invalid';
}

export function validateDisplayName(displayName: string): 'display_name_length' | null {
  const { length } = [...displayName.trim()];
  return length >= MIN_DISPLAY_NAME_LENGTH && length <= MAX_DISPLAY_NAME_LENGTH
    ? null
    : 'display_name_length';
}
