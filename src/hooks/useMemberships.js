import { useSelector } from 'react-redux';

import { loadMemberships } from '../store/requests.thunks';
import { useLoadState, useRead } from './useRead';

/** The user's memberships and invitations, with their load state. */
export const useMemberships = () => {
    const memberships = useSelector((state) => state.session.memberships);
    const read = useRead('memberships', loadMemberships);
    return {
        ...useLoadState(read, { hasData: memberships !== null }),
        memberships: memberships ?? [],
    };
};
