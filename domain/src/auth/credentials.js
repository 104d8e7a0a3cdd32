// Request schemas for sign-in and the user's own account.
import * as z from 'zod';

import { emailSchema, nameSchema } from '../fields.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';

const buildPasswordSchema = (minLength, tooShortMessage) =>
    z
        .string(tooShortMessage)
        .min(minLength, tooShortMessage)
        .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const passwordSchema = buildPasswordSchema(1, 'Enter your password.');

export const newPasswordSchema = buildPasswordSchema(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Codes are Crockford Base32: case and separators are ignored, O is 0, and I and L are 1. */
export const normalizeSignInCode = (code) =>
    code
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');

export const passwordSignInSchema = z.strictObject({
    email: emailSchema,
    password: passwordSchema,
});

/** The `purpose` of a magic link after which the app asks for a new password. */
export const RESET_PASSWORD = 'reset_password';

export const magicLinkSchema = z.strictObject({
    email: emailSchema,
    purpose: z.enum(['sign_in', 'create_account', RESET_PASSWORD]).optional(),
});

export const signInCodeSchema = z.strictObject({
    code: z
        .string('Enter the code from the e-mail.')
        .min(1, 'Enter the code from the e-mail.')
        .max(100, 'That code is too long.'),
});

export const refreshSchema = z.strictObject({ refreshToken: z.string().max(200) });

export const profileSchema = z.strictObject({ name: nameSchema });

export const passwordChangeSchema = z.strictObject({
    currentPassword: passwordSchema.optional(),
    password: newPasswordSchema,
});

export const accountDeletionSchema = z.strictObject({
    currentPassword: passwordSchema.optional(),
    deleteOrganizations: z.boolean().optional(),
});
