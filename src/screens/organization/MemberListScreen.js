import { membershipResource } from '@firmstead/domain/organization/memberships';
import MemberDetailPane from '../../components/organization/MemberDetailPane';
import { getMemberStatus } from '../../components/organization/memberStatus';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import InitialsAvatar from '../../components/ui/InitialsAvatar';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { ROLE_LABELS } from '../../config/roles';
import { useDevice } from '../../context/DeviceContext';

const { getTitle } = membershipResource;

const VIEWS = [
    { value: 'all', label: 'All', query: { status: ['active', 'invited'] } },
    {
        value: 'invited',
        label: 'Invitations',
        query: { status: ['invited'] },
        emptyHint: 'No invitation is waiting for an answer.',
    },
];

const MemberListScreen = () => {
    const now = useDevice().clock.getNow();
    const columns = [
        {
            title: 'Member',
            flex: 2,
            sortField: 'userName',
            renderCell: (member) => (
                <NameCell name={getTitle(member)} subtitle={member.userName && member.email} />
            ),
        },
        { title: 'Role', renderCell: (member) => ROLE_LABELS[member.role] },
        {
            title: 'Status',
            renderCell: (member) => <StatusIndicator {...getMemberStatus(member, now)} />,
        },
    ];
    const getRowProps = (member) => ({
        leading: <InitialsAvatar name={getTitle(member)} />,
        title: getTitle(member),
        subtitle: ROLE_LABELS[member.role],
        status: member.status === 'invited' && getMemberStatus(member, now),
    });

    return (
        <RecordBrowser
            resourceName="memberships"
            title="Members"
            addLabel="Invite member"
            emptyHint="Invite the people who work with you."
            views={VIEWS}
            columns={columns}
            getRowProps={getRowProps}
            DetailPane={MemberDetailPane}
        />
    );
};

export default MemberListScreen;
