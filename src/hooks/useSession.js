import { useSelector } from 'react-redux';

import { getLocalDate } from '@firmstead/domain/timeZones';
import { useDevice } from '../context/DeviceContext';
import { selectOrganization } from '../store/records.selectors';
import { selectMembership } from '../store/session.slice';

/** `timeZone` and `today` are the open organization's, or the device's while none is open. */
export const useSession = () => {
    const { clock, config } = useDevice();
    const session = useSelector((state) => state.session);
    const membership = useSelector(selectMembership);
    const organization = useSelector(selectOrganization);
    const timeZone = organization?.timeZone ?? config.timeZone;
    const today = getLocalDate(clock.getNow(), timeZone);
    return { ...session, membership, organization, timeZone, today };
};
