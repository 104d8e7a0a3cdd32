// Sends crashes to Sentry, without user content. It is off without a DSN.
import {
    addBreadcrumb,
    captureException,
    createReactNativeRewriteFrames,
    init,
    reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';

import { redactCrashEvent } from './redactCrashEvent';

/** `transport` is a Sentry transport factory. The default, fetch, drops what it cannot send. */
export const createCrashReporter = ({ sentryDsn, appVersion }, transport) => {
    if (sentryDsn) {
        init({
            dsn: sentryDsn,
            release: `app.firmstead@${appVersion}`,
            transport,
            // The native SDK bypasses beforeSend, and stores events on disk while offline.
            enableNative: false,
            enableNativeNagger: false,
            sendClientReports: false,
            // The default integrations record console output and full request URLs.
            defaultIntegrations: false,
            integrations: [reactNativeErrorHandlersIntegration(), createReactNativeRewriteFrames()],
            beforeSend: redactCrashEvent,
        });
    }

    // Before init, Sentry's functions do nothing.
    return {
        captureError: (error) => captureException(error),
        addNavigationBreadcrumb: (routeName) =>
            addBreadcrumb({ type: 'navigation', category: 'navigation', data: { to: routeName } }),
        addRequestBreadcrumb: ({ method, route, status }) =>
            addBreadcrumb({
                type: 'http',
                category: 'request',
                data: { method, url: route, status_code: status },
            }),
    };
};
