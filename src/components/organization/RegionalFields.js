// The fields that creating and editing an organization share.
import { useWatch } from 'react-hook-form';

import {
    COUNTRY_OPTIONS,
    CURRENCY_OPTIONS,
    getTimeZoneOptions,
    MONTH_OPTIONS,
} from '../../config/organizationOptions';
import FieldRow from '../ui/FieldRow';
import SelectInputField from '../ui/SelectInputField';

const FIXED_HINT = 'Fixed after the first entry or budget.';

const RegionalFields = () => {
    const timeZone = useWatch({ name: 'timeZone' });
    return (
        <>
            <FieldRow minFieldWidth={200}>
                <SelectInputField
                    name="currency"
                    label="Currency"
                    hint={FIXED_HINT}
                    options={CURRENCY_OPTIONS}
                />
                <SelectInputField
                    name="fiscalStartMonth"
                    label="Fiscal year starts in"
                    hint={FIXED_HINT}
                    options={MONTH_OPTIONS}
                />
            </FieldRow>
            <FieldRow minFieldWidth={200}>
                <SelectInputField name="country" label="Country" options={COUNTRY_OPTIONS} />
                <SelectInputField
                    name="timeZone"
                    label="Time zone"
                    options={getTimeZoneOptions(timeZone)}
                />
            </FieldRow>
        </>
    );
};

export default RegionalFields;
