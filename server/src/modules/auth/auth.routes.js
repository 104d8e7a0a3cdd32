import {
    accountDeletionSchema,
    magicLinkSchema,
    passwordChangeSchema,
    passwordSignInSchema,
    profileSchema,
    refreshSchema,
    signInCodeSchema,
} from '@firmstead/domain/auth/credentials';
import { PUBLIC, SIGNED_IN } from '../../http/access.js';
import { endSession, refreshSession } from './sessions.service.js';
import { sendSignInCode, signInWithCode, signInWithPassword } from './signIn.service.js';
import { renderSignInLinkPage } from './signInLinkPage.js';
import { updateUserName } from './users.repository.js';
import { changePassword, confirmIdentity, deleteAccount } from './users.service.js';

export const authRoutes = [
    {
        method: 'POST',
        path: '/auth/magic',
        permission: PUBLIC,
        schema: magicLinkSchema,
        handle: sendSignInCode,
        status: 202,
    },
    {
        method: 'GET',
        path: '/auth/link',
        permission: PUBLIC,
        // Mail services append tracking parameters to links.
        schema: signInCodeSchema.loose(),
        handle: renderSignInLinkPage,
    },
    {
        method: 'POST',
        path: '/auth/verify',
        permission: PUBLIC,
        schema: signInCodeSchema,
        handle: signInWithCode,
    },
    {
        method: 'POST',
        path: '/auth/login',
        permission: PUBLIC,
        schema: passwordSignInSchema,
        handle: signInWithPassword,
    },
    {
        method: 'POST',
        path: '/auth/refresh',
        permission: PUBLIC,
        schema: refreshSchema,
        handle: refreshSession,
    },
    {
        method: 'POST',
        path: '/auth/logout',
        permission: SIGNED_IN,
        allowsExpiredToken: true,
        handle: endSession,
        status: 204,
    },
    { method: 'GET', path: '/me', permission: SIGNED_IN, handle: (context) => context.user },
    {
        method: 'PATCH',
        path: '/me',
        permission: SIGNED_IN,
        schema: profileSchema,
        handle: updateUserName,
    },
    {
        method: 'POST',
        path: '/me/password',
        permission: SIGNED_IN,
        schema: passwordChangeSchema,
        prepare: confirmIdentity,
        handle: changePassword,
    },
    {
        method: 'POST',
        path: '/me/delete',
        permission: SIGNED_IN,
        schema: accountDeletionSchema,
        prepare: confirmIdentity,
        handle: deleteAccount,
        status: 204,
    },
];
