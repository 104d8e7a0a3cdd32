// The site is typed or pasted, because the device's position is read only on clock-in.
import * as z from 'zod';

import { formatCoordinates, parseCoordinates } from '@firmstead/domain/organization/coordinates';
import { organizationResource } from '@firmstead/domain/organization/organizations';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showWriteConfirmation } from '../../utils/confirmations';
import FormDialog from '../ui/FormDialog';
import NumberInputField from '../ui/NumberInputField';
import TextInputField from '../ui/TextInputField';

const NO_SITE = { siteLat: null, siteLng: null };

const SCHEMA = z.object({
    coordinates: z
        .string()
        .trim()
        .refine(
            (text) => text === '' || parseCoordinates(text),
            'Enter latitude and longitude, like 23.8103, 90.4125.',
        ),
    siteRadiusM: organizationResource.fields.siteRadiusM,
});

const SiteFormDialog = ({ organization, onClose }) => {
    const { updateRecord } = useRecordWrites('organizations');
    const form = useValidatedForm({
        schema: SCHEMA,
        defaultValues: {
            coordinates: formatCoordinates(organization),
            siteRadiusM: organization.siteRadiusM,
        },
        onSubmit: async ({ coordinates, siteRadiusM }) => {
            const site = parseCoordinates(coordinates) ?? NO_SITE;
            showWriteConfirmation(
                'Site saved',
                await updateRecord(organization, { ...site, siteRadiusM }),
            );
            onClose();
        },
    });

    return (
        <FormDialog
            form={form}
            title="Site location"
            message="A clock-in within the radius counts as on site. Nobody’s position is ever stored."
            onClose={onClose}
        >
            <TextInputField
                name="coordinates"
                label="Latitude and longitude"
                placeholder="23.8103, 90.4125"
                hint="Copy them from a map app. Leave empty for no site."
                autoCorrect={false}
            />
            <NumberInputField name="siteRadiusM" label="Radius in metres" />
        </FormDialog>
    );
};

export default SiteFormDialog;
