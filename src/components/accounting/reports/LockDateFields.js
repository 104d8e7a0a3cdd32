// The lock date, a shortcut to the end of last month, and a warning about drafts that it would block.
import { useController } from 'react-hook-form';

import { addCalendarDays, getMonthStart } from '@firmstead/domain/dates';
import { useRecordList } from '../../../hooks/useRecordList';
import { useSession } from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dateDisplay';
import Banner from '../../ui/Banner';
import DateInputField from '../../ui/DateInputField';
import TextLink from '../../ui/TextLink';

const BlockedDraftsBanner = ({ resourceName, lockDate, message }) => {
    const { records } = useRecordList(resourceName, { status: 'draft', to: lockDate });
    return records.length > 0 && <Banner tone="warning" message={message} />;
};

const LockDateFields = () => {
    const { today } = useSession();
    const { value: lockDate, onChange: setLockDate } = useController({ name: 'lockDate' }).field;
    const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);

    return (
        <>
            <DateInputField
                name="lockDate"
                label="Lock date"
                placeholder="Not locked"
                hint="Move it back or clear it to reopen a period."
                isClearable
            />
            {lockDate !== lastMonthEnd && (
                <TextLink
                    label={`Use the end of last month, ${formatDate(lastMonthEnd)}`}
                    onPress={() => setLockDate(lastMonthEnd)}
                />
            )}
            {lockDate && (
                <>
                    <BlockedDraftsBanner
                        resourceName="journal"
                        lockDate={lockDate}
                        message="These periods still have draft journal entries. Post them first, or they’ll need a later date."
                    />
                    <BlockedDraftsBanner
                        resourceName="invoices"
                        lockDate={lockDate}
                        message="These periods still have draft invoices. Issue them first, or they’ll need a later date."
                    />
                </>
            )}
        </>
    );
};

export default LockDateFields;
