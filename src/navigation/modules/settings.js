import InvitationFormDialog from '../../components/organization/InvitationFormDialog';
import OrganizationFormDialog from '../../components/settings/OrganizationFormDialog';
import AuditLogScreen from '../../screens/history/AuditLogScreen';
import HistoryScreen from '../../screens/history/HistoryScreen';
import ImportScreen from '../../screens/imports/ImportScreen';
import MemberListScreen from '../../screens/organization/MemberListScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import SyncScreen from '../../screens/settings/SyncScreen';

export const membersModule = {
    label: 'Members',
    icon: 'shield-account-outline',
    isInFooter: true,
    sections: [
        {
            name: 'Members',
            label: 'Members',
            component: MemberListScreen,
            permission: 'memberships.read',
        },
    ],
    recordRoutes: { memberships: 'Members' },
    recordForms: { memberships: { dialog: InvitationFormDialog } },
};

export const settingsModule = {
    label: 'Settings',
    icon: 'cog-outline',
    isInFooter: true,
    sections: [{ name: 'Settings', label: 'Settings', component: SettingsScreen }],
    screens: [
        { name: 'Sync', component: SyncScreen },
        { name: 'Import', component: ImportScreen },
        { name: 'History', component: HistoryScreen },
        { name: 'AuditLog', component: AuditLogScreen, permission: 'audit-events.read' },
    ],
    recordForms: { organizations: { dialog: OrganizationFormDialog } },
};
