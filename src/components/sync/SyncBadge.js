// Marks a record that has a pending or a failed write.
import Badge from '../ui/Badge';

const BADGES = {
    pending: { label: 'Pending', icon: 'cloud-upload-outline', tone: 'warning' },
    failed: { label: 'Not saved', icon: 'alert-circle-outline', tone: 'danger' },
};

const SyncBadge = ({ record }) =>
    record.syncStatus ? <Badge {...BADGES[record.syncStatus]} /> : null;

export default SyncBadge;
