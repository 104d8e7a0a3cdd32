import { findPhoneViolation } from '@firmstead/domain/phones';
import { useSession } from './useSession';

/** Returns the `findViolation` of a form with a `phone` field, so that it also validates offline. */
export const usePhoneCheck = () => {
    const { country } = useSession().organization;
    return (values) => findPhoneViolation(values, country);
};
