export const PASSWORD_MIN_CHARACTERS = 8;
/** bcrypt ignores every byte past this one. */
export const PASSWORD_MAX_BYTES = 72;

const EMAIL_MAX_LENGTH = 254;
const EMAIL_SHAPE =
  /^[^\s@\p{Cc}\p{Cs}]+@[^\s@.\p{Cc}\p{Cs}]+(\.[^\s@.\p{Cc}\p{Cs}]+)+$/u;

export function canonicalEmail(typed: string): string {
  return typed.trim().normalize('NFC').toLowerCase();
}

export function emailProblem(typed: string): 'email_invalid' | null {
  const email = canonicalEmail(typed);
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_SHAPE.test(email)
    ? null
    : 'email_invalid';
}

/** Keyboards differ in whether "é" is one code point or two. */
export function canonicalPassword(typed: string): string {
  return typed.normalize('NFC');
}

export type PasswordProblem = 'password_too_short' | 'password_too_long';

export function passwordProblem(typed: string): PasswordProblem | null {
  const password = canonicalPassword(typed);
  if (Array.from(password).length < PASSWORD_MIN_CHARACTERS)
    return 'password_too_short';
  const bytes = new TextEncoder().encode(password).length;
  return bytes > PASSWORD_MAX_BYTES ? 'password_too_long' : null;
}
