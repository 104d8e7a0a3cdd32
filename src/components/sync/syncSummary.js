import { formatCount } from '@firmstead/domain/text';

/** Returns the { label, tone, icon } of the result of useSyncStatus. */
export const getSyncSummary = ({ pendingWrites, failedWrites }) => {
    if (failedWrites.length > 0) {
        return {
            label: `${formatCount(failedWrites.length, 'change')} not saved`,
            tone: 'danger',
            icon: 'cloud-alert-outline',
        };
    }
    if (pendingWrites.length > 0) {
        return {
            label: `${formatCount(pendingWrites.length, 'change')} pending`,
            tone: 'warning',
            icon: 'cloud-upload-outline',
        };
    }
    return { label: 'All changes saved', tone: 'success', icon: 'cloud-check-outline' };
};
