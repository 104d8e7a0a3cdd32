// An admin's ways to audit the organization, and to take all of its data.
import { ActivityIndicator } from 'react-native';

import { buildFileName } from '@firmstead/domain/fileNames';
import { useFileExport } from '../../hooks/useFileExport';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { colors } from '../../theme/tokens';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

const OrganizationDataSection = () => {
    const { organization, today } = useSession();
    const { openRoute } = useRecordNavigation();
    const { shareDownload, isExporting } = useFileExport();
    const isOffline = useIsOffline();
    const canExport = usePermission('organizations.export');
    if (!canExport) {
        return null;
    }

    const shareArchive = () =>
        shareDownload({
            url: '/exports/archive',
            name: buildFileName(`${organization.name} ${today}`, 'zip'),
            type: 'application/zip',
        });
    return (
        <ListSection title="Your firm’s data">
            <ListRow
                icon="history"
                title="Audit log"
                subtitle="Who changed what, and when"
                onPress={() => openRoute('AuditLog')}
            />
            <ListRow
                icon="folder-zip-outline"
                title="Export everything"
                subtitle={
                    isOffline
                        ? 'Needs a connection'
                        : 'One ZIP file of every table and attachment, salaries included'
                }
                trailing={
                    isExporting && (
                        <ActivityIndicator aria-label="Preparing the file" color={colors.accent} />
                    )
                }
                hasChevron={false}
                isDisabled={isOffline || isExporting}
                onPress={shareArchive}
            />
        </ListSection>
    );
};

export default OrganizationDataSection;
