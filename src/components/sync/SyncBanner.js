// The banners under every toolbar: full storage, the connection's state with the data's age, and
// failed writes.
import { useNavigation, useRoute } from '@react-navigation/native';

import { formatCount } from '@firmstead/domain/text';
import { useHasLoadFailure } from '../../context/LoadFailureContext';
import { useSession } from '../../hooks/useSession';
import { useSyncActions, useSyncStatus } from '../../hooks/useSyncStatus';
import { formatPastInstant } from '../../utils/dateDisplay';
import Banner from '../ui/Banner';

const BANNERS_BY_STATUS = {
    offline: {
        icon: 'wifi-off',
        title: 'You’re offline.',
        advice: 'Your changes will be sent when you reconnect.',
    },
    timeout: {
        icon: 'timer-sand',
        title: 'Firmstead isn’t answering.',
        advice: 'Your changes are kept on this device.',
    },
    online: { icon: 'cloud-alert-outline', title: 'Couldn’t refresh.' },
};

const SyncBanner = () => {
    const navigation = useNavigation();
    const route = useRoute();
    const { organization, timeZone, today } = useSession();
    const { connectionStatus, isStorageFull, staleLoadTime, failedWrites } = useSyncStatus();
    const { resumeSync } = useSyncActions();
    const hasLoadFailure = useHasLoadFailure();

    const { icon, title, advice } = BANNERS_BY_STATUS[connectionStatus];
    // Above a failed load, the time would be that of other data, such as a filter's options.
    const ageText =
        staleLoadTime &&
        !hasLoadFailure &&
        `Showing what was loaded ${formatPastInstant(staleLoadTime, { timeZone, today })}.`;

    return (
        <>
            {isStorageFull && (
                <Banner
                    isFullWidth
                    title="This device is out of storage."
                    message="Free some space to keep saving changes."
                    actionLabel="Retry"
                    onAction={resumeSync}
                />
            )}
            {(connectionStatus !== 'online' || ageText) && (
                <Banner
                    isFullWidth
                    tone="warning"
                    icon={icon}
                    title={title}
                    message={[ageText, organization && advice].filter(Boolean).join(' ')}
                    actionLabel="Retry"
                    onAction={resumeSync}
                />
            )}
            {failedWrites.length > 0 && route.name !== 'Sync' && (
                <Banner
                    isFullWidth
                    title={`${formatCount(failedWrites.length, 'change')} couldn’t be saved.`}
                    actionLabel="Review"
                    onAction={() => navigation.navigate('Sync')}
                />
            )}
        </>
    );
};

export default SyncBanner;
