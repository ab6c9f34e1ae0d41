import { type InferType, array, boolean, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { filledText, id, sha256Hex, text } from '../common/primitives';
import { profileChangeSchema, profileSchema } from './profile';

export const ROLES = ['server', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

/** The one spelling of an email that is stored and compared. */
export const canonicalEmail = (email: string) => email.trim().toLowerCase();

const email = filledText().matches(
  /^\s*[^\s@]+@[^\s@]+\s*$/,
  'Not an email address'
);
const newPassword = text().min(LIMITS.passwordMinLength);

const account = {
  email,
  name: filledText(),
  role: string().oneOf(ROLES).required(),
};

export const userSchema = object({
  ...account,
  id: id().required(),
  active: boolean().required(),
});
export type User = InferType<typeof userSchema>;

/** What `GET /users/:id` gives, and a `PUT` of a profile. No other reply holds one. */
export const userWithProfileSchema = userSchema.shape({
  profile: profileSchema.required(),
});
export type UserWithProfile = InferType<typeof userWithProfileSchema>;

export const newUserSchema = object({
  ...account,
  id: id(),
  password: newPassword.required(),
});
export type NewUser = InferType<typeof newUserSchema>;

/** Only the fields that are present change. */
export const userChangeSchema = object({
  ...account,
  active: boolean(),
  password: newPassword,
  profile: profileChangeSchema.default(undefined),
  /** The values that are being replaced. The change is refused if one differs. */
  from: object({ name: text(), email: text(), role: text() }).default(
    undefined
  ),
}).partial();
export type UserChange = InferType<typeof userChangeSchema>;

export const credentialsSchema = object({ email, password: text().required() });
export type Credentials = InferType<typeof credentialsSchema>;

export const signInRequestSchema = credentialsSchema.shape({
  /** The SHA-256 of a token that the device drops if this sign-in succeeds. */
  replaces: sha256Hex(),
});
export type SignInRequest = InferType<typeof signInRequestSchema>;

/** What `POST /auth/revoke` takes, and echoes. A hash cannot sign anyone in. */
export const tokenHashesSchema = object({
  tokenHashes: array(sha256Hex().required())
    .min(1)
    .max(LIMITS.idsPerRequest)
    .required(),
});

/** What `POST /auth/missing-users` takes, and what it answers. */
export const userIdsSchema = object({
  ids: array(id().required()).max(LIMITS.idsPerRequest).required(),
});

export const passwordChangeSchema = object({
  currentPassword: text().required(),
  newPassword: newPassword.required(),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export const signInResultSchema = object({
  token: string().required(),
  user: userSchema.required(),
});
/** What signing in, or changing one's password, returns. */
export type SignInResult = InferType<typeof signInResultSchema>;
