// The user's failed and pending writes.
import QueuedWriteRow from '../../components/sync/QueuedWriteRow';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ListPane from '../../components/ui/ListPane';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ToolbarAction from '../../components/ui/ToolbarAction';
import VirtualList from '../../components/ui/VirtualList';
import { useSyncActions, useSyncStatus } from '../../hooks/useSyncStatus';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';

const SyncScreen = () => {
    const { isCompact } = useWindowSizeClass();
    const { failedWrites, pendingWrites } = useSyncStatus();
    const { resumeSync, retryFailedWrites } = useSyncActions();

    return (
        <ScreenLayout
            title="Sync"
            actions={
                failedWrites.length > 1 && (
                    <ToolbarAction icon="refresh" label="Retry all" onPress={retryFailedWrites} />
                )
            }
        >
            <ListPane isNarrow={isCompact}>
                <VirtualList
                    rows={[...failedWrites, ...pendingWrites]}
                    renderRow={(write) => <QueuedWriteRow write={write} />}
                    loadState={{ isRefreshing: false, refreshData: resumeSync }}
                    ListEmptyComponent={
                        <EmptyListMessage
                            icon="cloud-check-outline"
                            message="Everything you’ve changed on this device is saved."
                        />
                    }
                />
            </ListPane>
        </ScreenLayout>
    );
};

export default SyncScreen;
