import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

const SIGN_IN_LINK_PATTERN = /^firmstead:\/\/sign-in\/?\?code=([\w-]+)/;

// getInitialURL returns the launch link for as long as the app runs, also after a sign-out.
// On Android it returns the latest link.
const handledLaunchUrls = new Set();

/** Calls `onCode` with the code of a magic link that launches the app, or arrives while it runs. */
export const useSignInLink = (onCode) => {
    const handleUrl = useEffectEvent((url) => {
        const code = url?.match(SIGN_IN_LINK_PATTERN)?.[1];
        if (code) {
            onCode(code);
        }
    });

    useEffect(() => {
        const handleLaunchUrl = async () => {
            const url = await Linking.getInitialURL();
            if (!handledLaunchUrls.has(url)) {
                handledLaunchUrls.add(url);
                handleUrl(url);
            }
        };
        handleLaunchUrl();
        const subscription = Linking.addEventListener('url', ({ url }) => {
            handledLaunchUrls.add(url);
            handleUrl(url);
        });
        return () => subscription.remove();
    }, []);
};
