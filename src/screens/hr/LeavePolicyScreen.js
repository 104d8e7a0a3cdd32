// The work week, the leave types and the holidays.
import { useState } from 'react';

import { getCalendarYear, ISO_WEEKDAYS } from '@firmstead/domain/hr/workCalendar';
import { formatDayCount, formatWeekday } from '../../components/hr/hrFormat';
import WorkWeekDialog from '../../components/hr/WorkWeekDialog';
import RecordMenu from '../../components/records/RecordMenu';
import TransferMenu from '../../components/records/TransferMenu';
import SyncBadge from '../../components/sync/SyncBadge';
import ActionRow from '../../components/ui/ActionRow';
import DateStepper from '../../components/ui/DateStepper';
import HintRow from '../../components/ui/HintRow';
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
import { formatDate } from '../../utils/dateDisplay';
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
                badge={<SyncBadge record={organization} />}
            />
        </ListSection>
    );
};

const PolicySection = ({
    resourceName,
    title,
    addLabel,
    emptyHint,
    records,
    getValue,
    onSaved,
}) => {
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission(`${resourceName}.update`);
    return (
        <ListSection
            title={title}
            actionLabel={addLabel}
            onAction={canEdit && (() => openRecordForm(resourceName, { onSaved }))}
        >
            {records.map((record) => (
                <ActionRow
                    key={record.id}
                    title={record.name}
                    value={getValue(record)}
                    badge={<SyncBadge record={record} />}
                    onPress={canEdit && (() => openRecordForm(resourceName, { record, onSaved }))}
                >
                    <RecordMenu resourceName={resourceName} record={record} />
                </ActionRow>
            ))}
            {records.length === 0 && <HintRow text={canEdit ? emptyHint : 'None yet.'} />}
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
                        emptyHint="Add a leave type so that people can request leave."
                        records={types.records}
                        getValue={({ annualDays }) =>
                            annualDays === null
                                ? 'No limit'
                                : `${formatDayCount(annualDays)} a year`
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
                        emptyHint="Add holidays so that they don’t count as leave or absence."
                        records={holidays.records.filter(
                            ({ date }) => getCalendarYear(date) === year,
                        )}
                        getValue={({ date }) => formatDate(date, 'EEE d MMM')}
                        onSaved={({ date }) => setYear(getCalendarYear(date))}
                    />
                </LoadBoundary>
            </ScrollContent>
        </ScreenLayout>
    );
};

export default LeavePolicyScreen;
