// The work week, the leave types and the holidays.
import { useState } from 'react';

import { getCalendarYear, ISO_WEEKDAYS } from '@firmstead/domain/hr/workCalendar';
import DeletableRow from '../../components/hr/DeletableRow';
import { formatDays, formatWeekday } from '../../components/hr/hrFormat';
import WorkWeekDialog from '../../components/hr/WorkWeekDialog';
import TransferMenu from '../../components/records/TransferMenu';
import SyncBadge from '../../components/sync/SyncBadge';
import DateStepper from '../../components/ui/DateStepper';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import { useOpenDialog } from '../../context/DialogContext';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateFormat';
import { combineLoadStates } from '../../utils/loadStates';

const WorkWeekSection = () => {
    const { organization } = useSession();
    const openDialog = useOpenDialog();
    const canEdit = usePermission('organizations.updateWorkWeek');
    const weekdays = ISO_WEEKDAYS.filter((weekday) => organization.workWeek.includes(weekday));
    return (
        <ListSection
            title="Work week"
            actionLabel="Change"
            onAction={canEdit && (() => openDialog(WorkWeekDialog))}
        >
            <ListRow
                title={weekdays.map((weekday) => formatWeekday(weekday, 'EEE')).join(', ')}
                trailing={<SyncBadge record={organization} />}
            />
        </ListSection>
    );
};

const PolicySection = ({ resourceName, title, addLabel, emptyHint, records, getValue }) => {
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission(`${resourceName}.update`);
    return (
        <ListSection
            title={title}
            actionLabel={addLabel}
            onAction={canEdit && (() => openRecordForm(resourceName))}
        >
            {records.map((record) => (
                <DeletableRow
                    key={record.id}
                    resourceName={resourceName}
                    record={record}
                    title={record.name}
                    value={getValue(record)}
                    onPress={canEdit && (() => openRecordForm(resourceName, { record }))}
                />
            ))}
            {records.length === 0 && <ListRow title="None yet" subtitle={emptyHint} />}
        </ListSection>
    );
};

const LeavePolicyScreen = () => {
    const { today } = useSession();
    const types = useCompleteRecordList('leave-types');
    const holidays = useCompleteRecordList('holidays');
    const loadState = combineLoadStates(types, holidays);
    const [year, setYear] = useState(getCalendarYear(today));

    return (
        <ScreenLayout title="Leave policy" actions={<TransferMenu resourceName="leave-types" />}>
            <ScrollContent loadState={loadState} isNarrow>
                <WorkWeekSection />
                <LoadBoundary loadState={loadState}>
                    <PolicySection
                        resourceName="leave-types"
                        title="Leave types"
                        addLabel="Add leave type"
                        emptyHint="People need a leave type to request leave."
                        records={types.records}
                        getValue={({ annualDays }) =>
                            annualDays === null ? 'No limit' : `${formatDays(annualDays)} a year`
                        }
                    />
                    <DateStepper
                        label={String(year)}
                        unitName="year"
                        onStep={(step) => setYear(year + step)}
                    />
                    <PolicySection
                        resourceName="holidays"
                        title="Holidays"
                        addLabel="Add holiday"
                        emptyHint="A holiday doesn’t count as leave or as absence."
                        records={holidays.records.filter(
                            ({ date }) => getCalendarYear(date) === year,
                        )}
                        getValue={({ date }) => formatDate(date, 'EEE d MMM')}
                    />
                </LoadBoundary>
            </ScrollContent>
        </ScreenLayout>
    );
};

export default LeavePolicyScreen;
