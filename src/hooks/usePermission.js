import { useSelector } from 'react-redux';

import { hasRolePermission } from '@firmstead/domain/permissions';
import { selectMembership } from '../store/session.slice';

/** Whether the member's role holds `permission` for every record in the organization. */
export const usePermission = (permission) =>
    useSelector((state) => {
        const membership = selectMembership(state);
        return Boolean(membership) && hasRolePermission(membership, permission);
    });
