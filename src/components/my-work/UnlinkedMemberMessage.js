// Tells a member without an employee record whom to ask. An admin links or adds their own.
import { useState } from 'react';

import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import { useOpenDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useIsOffline, useSyncActions } from '../../hooks/useSyncStatus';
import RecordSelectDialog from '../records/RecordSelectDialog';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import EmptyListMessage from '../ui/EmptyListMessage';

const UnlinkedMemberMessage = () => {
    const { user, membership, organization } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { runAction, isRunning, errorMessage } = useAction();
    const { resumeSync } = useSyncActions();
    const runCommand = useCommand();
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();
    // Kept so that a failed link is retried without adding a second employee.
    const [addedEmployeeId, setAddedEmployeeId] = useState(null);
    const canLink = usePermission('memberships.update');

    if (!canLink) {
        return (
            <EmptyListMessage
                icon="account-question-outline"
                message={`You aren’t linked to an employee record yet. Ask an admin of ${organization.name} to link you under Members.`}
                actionLabel="Check again"
                onAction={resumeSync}
            />
        );
    }

    const linkEmployee = (employeeId) =>
        runAction(async () => {
            await runCommand({
                method: 'PATCH',
                url: `/memberships/${membership.id}`,
                body: { employeeId },
                resourceName: 'memberships',
            });
            await resumeSync();
        });
    const addOwnRecord = () =>
        openRecordForm('employees', {
            initialValues: { name: user.name ?? '' },
            onSaved: ({ id }) => {
                setAddedEmployeeId(id);
                linkEmployee(id);
            },
        });
    const selectOwnRecord = () =>
        openDialog(RecordSelectDialog, {
            title: 'Your employee record',
            resourceName: 'employees',
            query: ACTIVE_EMPLOYEES_QUERY,
            onSelect: linkEmployee,
        });

    return (
        <EmptyListMessage
            icon="account-plus-outline"
            message="Add yourself as an employee to clock in, request leave and see your reviews."
        >
            <ActionButton
                label={addedEmployeeId && errorMessage ? 'Try again' : 'Add myself'}
                isBusy={isRunning}
                isDisabled={isOffline}
                onPress={addedEmployeeId ? () => linkEmployee(addedEmployeeId) : addOwnRecord}
            />
            <ActionButton
                label="I’m already on the list"
                variant="secondary"
                isDisabled={isOffline || isRunning}
                onPress={selectOwnRecord}
            />
            {isOffline && <AppText variant="secondary">This needs a connection.</AppText>}
            <Banner message={errorMessage} />
        </EmptyListMessage>
    );
};

export default UnlinkedMemberMessage;
