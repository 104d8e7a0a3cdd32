import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

const SIGN_IN_LINK_PATTERN = /^firmstead:\/\/sign-in\/?\?code=([\w-]+)(?:&purpose=(\w+))?/;

// getInitialURL returns the launch link for as long as the app runs, also after a sign-out.
// On Android it returns the latest link.
const handledLaunchUrls = new Set();

/** Calls `onLink({ code, purpose })` for a magic link that launches the app or arrives later. */
export const useSignInLink = (onLink) => {
    const handleUrl = useEffectEvent((url) => {
        const [, code, purpose] = url?.match(SIGN_IN_LINK_PATTERN) ?? [];
        if (code) {
            onLink({ code, purpose });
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
