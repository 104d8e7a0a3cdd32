import { getChangedFields } from '@firmstead/domain/changes';
import { membershipResource } from '@firmstead/domain/organization/memberships';
import { useCommand } from '../../hooks/useCommand';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import MemberAccessFields from './MemberAccessFields';

const MemberAccessDialog = ({ member, onClose }) => {
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: membershipResource.updateSchema,
        defaultValues: { role: member.role, employeeId: member.employeeId },
        onSubmit: async (values) => {
            await runCommand({
                method: 'PATCH',
                url: `/memberships/${member.id}`,
                body: getChangedFields(member, values),
                resourceName: 'memberships',
                confirmation: 'Access changed',
            });
            onClose();
        },
    });

    return (
        <OnlineFormDialog
            form={form}
            title={`Access for ${membershipResource.getTitle(member)}`}
            onClose={onClose}
        >
            <MemberAccessFields />
        </OnlineFormDialog>
    );
};

export default MemberAccessDialog;
