// Every change in the organization, for admins.
import { useState } from 'react';

import { AUDIT_ACTION_LABELS } from '@firmstead/domain/audit/auditEvents';
import { IMPORT_DEFINITIONS } from '@firmstead/domain/imports/importDefinitions';
import { getResource } from '@firmstead/domain/resources';
import AuditEventList from '../../components/history/AuditEventList';
import AuditLogFilters from '../../components/history/AuditLogFilters';
import TransferMenu from '../../components/records/TransferMenu';
import ScreenLayout from '../../components/ui/ScreenLayout';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';

const ACTIONS_WITHOUT_RECORD = ['delete', 'import'];

const getEventTitle = ({ action, resource, recordTitle }) => {
    const noun =
        action === 'import'
            ? IMPORT_DEFINITIONS[resource].nouns[1]
            : getResource(resource).label.toLowerCase();
    return [`${AUDIT_ACTION_LABELS[action]} ${noun}`, recordTitle].filter(Boolean).join(': ');
};

const AuditLogScreen = () => {
    const { getRecordLink } = useRecordNavigation();
    const [filters, setFilters] = useState({});

    const getRowProps = (event) => ({
        title: getEventTitle(event),
        onPress: ACTIONS_WITHOUT_RECORD.includes(event.action)
            ? undefined
            : getRecordLink(event.resource, event.recordId),
    });
    return (
        <ScreenLayout
            title="Audit log"
            actions={<TransferMenu resourceName="audit-events" query={filters} />}
        >
            <AuditEventList
                path="/audit-events"
                query={filters}
                controls={<AuditLogFilters filters={filters} onChange={setFilters} />}
                getRowProps={getRowProps}
                emptyHint="No changes match. Try other filters."
            />
        </ScreenLayout>
    );
};

export default AuditLogScreen;
