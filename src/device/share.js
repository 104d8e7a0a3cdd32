// The system's share sheet. Dismissing it is not an error.
import Share from 'react-native-share';

import { copyToCache } from './fileSystem';

const shareFile = async ({ uri, name, type }) => {
    // Android shares only from the cache, and both platforms display the name on disk.
    const url = await copyToCache(uri, name);
    await Share.open({ url, type, failOnCancel: false });
};

export const share = { shareFile };
