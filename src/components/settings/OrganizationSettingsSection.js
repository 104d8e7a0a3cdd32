import { formatCoordinates } from '@firmstead/domain/organization/coordinates';
import { useOpenDialog } from '../../context/DialogContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useIsOffline } from '../../hooks/useSyncStatus';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import OrganizationFormDialog from './OrganizationFormDialog';
import SiteFormDialog from './SiteFormDialog';

const OrganizationSettingsSection = () => {
    const { organization, membership } = useSession();
    const { leaveOrganization, openOrganization } = useSessionActions();
    const canEdit = usePermission('organizations.updateProfile');
    const isOffline = useIsOffline();
    const confirmAction = useConfirmation();
    const openDialog = useOpenDialog();

    const confirmLeaving = () =>
        confirmAction({
            title: `Leave ${organization.name}?`,
            message: 'You’ll need a new invitation to come back. Records you made stay.',
            confirmLabel: 'Leave firm',
            isDestructive: true,
            onConfirm: () => leaveOrganization(membership),
        });

    const coordinates = formatCoordinates(organization);
    return (
        <ListSection title={organization.name}>
            {canEdit && (
                <ListRow
                    icon="domain"
                    title="Firm details"
                    subtitle="Name, address, tax number, country and time zone"
                    trailing={<SyncBadge record={organization} />}
                    onPress={() => openDialog(OrganizationFormDialog, { record: organization })}
                />
            )}
            {canEdit && (
                <ListRow
                    icon="map-marker-radius-outline"
                    title="Site location"
                    subtitle={
                        coordinates
                            ? `Within ${organization.siteRadiusM} m of ${coordinates}`
                            : 'Not set'
                    }
                    onPress={() => openDialog(SiteFormDialog, { organization })}
                />
            )}
            <ListRow
                icon="swap-horizontal"
                title="Switch firm"
                onPress={() => openOrganization(null)}
            />
            <ListRow
                icon="exit-run"
                title="Leave this firm"
                subtitle={isOffline && 'Needs a connection'}
                isDisabled={isOffline}
                hasChevron={false}
                onPress={confirmLeaving}
            />
        </ListSection>
    );
};

export default OrganizationSettingsSection;
