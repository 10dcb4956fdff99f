import type { Grade } from '@/constants/grades';
import type { Schema } from '@/lib/api/api-request';

type SignUpRequest = Schema<'SignUpRequest'>;

export type SignUpRole = SignUpRequest['role'];

export type SignUpValues = {
  login: string;
  password: string;
  recovery_email: string;
  display_name: string;
  grade: Grade | undefined;
  subjects: string[];
};

export type SignUpStep = {
  name: 'credentials' | 'identity' | 'subjects';
  fields: (keyof SignUpValues)[];
};

export const SIGN_UP_STEPS: Record<SignUpRole, [SignUpStep, ...SignUpStep[]]> = {
  student: [
    { name: 'credentials', fields: ['login', 'password', 'recovery_email'] },
    { name: 'identity', fields: ['display_name', 'grade'] },
    { name: 'subjects', fields: ['subjects'] },
  ],
  parent: [
    { name: 'credentials', fields: ['login', 'password', 'recovery_email', 'display_name'] },
  ],
};

/** The field under which each of the server's refusals is shown. */
export const FIELDS_BY_ERROR_CODE: Partial<Record<string, keyof SignUpValues>> = {
  login_taken: 'login',
  login_invalid: 'login',
  password_too_long: 'password',
  display_name_not_allowed: 'display_name',
};

/** Reads the `role` parameter of a route. Anything but "parent" is a student. */
export function parseSignUpRole(parameter: unknown): SignUpRole {
  return parameter === 'parent' ? 'parent' : 'student';
}

export function buildSignUpRequest(
  role: SignUpRole,
  values: SignUpValues,
  timeZone: string,
): SignUpRequest {
  return {
    role,
    login: values.login.trim(),
    password: values.password,
    recovery_email: values.recovery_email.trim() || undefined,
    display_name: values.display_name.trim(),
    time_zone: timeZone,
    ...(role === 'student' && { grade: values.grade, subjects: values.subjects }),
  };
}
