// Offers the employee's next action: Clock in, or Clock out.
import { calculateElapsedMinutes } from '@firmstead/domain/hr/shifts';
import { determineOnSite, hasSite } from '@firmstead/domain/hr/siteCheck';
import { useDevice } from '../../context/DeviceContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import FooterBar from '../ui/FooterBar';
import { useRecentShifts } from './useRecentShifts';

const TimeClockFooter = ({ employeeId }) => {
    const { clock, location } = useDevice();
    const { organization } = useSession();
    const { openShift, isLoading } = useRecentShifts(employeeId);
    const { createRecord, updateRecord } = useRecordWrites('attendance');
    const { runAction, isRunning, errorMessage } = useAction();
    const confirmAction = useConfirmation();

    const startShift = async () => {
        // Read the clock first: the permission prompt and the position can take many seconds.
        const clockIn = clock.getNow().toISOString();
        const position = hasSite(organization) ? await location.getPosition() : null;
        const onSite = determineOnSite(position, organization);
        showWriteConfirmation('Clocked in', await createRecord({ employeeId, clockIn, onSite }));
    };

    const endShift = async () => {
        const clockOut = clock.getNow().toISOString();
        showWriteConfirmation('Clocked out', await updateRecord(openShift, { clockOut }));
    };

    // Clock out replaces Clock in, so the second tap of a double tap would end the new shift.
    const requestClockOut = () =>
        calculateElapsedMinutes(openShift.clockIn, clock.getNow()) > 0
            ? runAction(endShift)
            : confirmAction({
                  title: 'Clock out already?',
                  message: 'You clocked in less than a minute ago.',
                  cancelLabel: 'Stay clocked in',
                  confirmLabel: 'Clock out',
                  onConfirm: endShift,
              });

    const action = openShift
        ? { label: 'Clock out', onPress: requestClockOut }
        : { label: 'Clock in', onPress: () => runAction(startShift) };
    return (
        <FooterBar
            hint={
                !openShift &&
                hasSite(organization) &&
                'Saves whether you’re on site, never where you are.'
            }
            errorMessage={errorMessage}
            actions={[{ ...action, isBusy: isRunning || isLoading }]}
        />
    );
};

export default TimeClockFooter;
