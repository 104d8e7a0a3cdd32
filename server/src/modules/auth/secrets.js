// Generates and hashes tokens, sign-in codes and passwords.
import { createHash, randomBytes, randomInt } from 'node:crypto';
import argon2 from 'argon2';

const CROCKFORD_BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
// 12 characters of 5 bits each: 60 bits.
const SIGN_IN_CODE_LENGTH = 12;

// OWASP's minimum for Argon2id: 19 MiB, 2 iterations, 1 lane.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const generateToken = () => randomBytes(32).toString('base64url');

export const generateSignInCode = () =>
    Array.from(
        { length: SIGN_IN_CODE_LENGTH },
        () => CROCKFORD_BASE32_ALPHABET[randomInt(32)],
    ).join('');

export const formatSignInCode = (code) => code.replace(/(.{4})(?=.)/g, '$1-');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest();

// Keyboards encode the same accented character in different ways; NFKC gives them one form.
export const hashPassword = (password) => argon2.hash(password.normalize('NFKC'), ARGON2_OPTIONS);

/** Without a `passwordHash` it still hashes once, so timing does not reveal which accounts exist. */
export const verifyPassword = async (passwordHash, password) => {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return argon2.verify(passwordHash, password.normalize('NFKC'));
};
