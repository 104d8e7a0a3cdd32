import { COUNTRY_CODES, organizationResource } from '@firmstead/domain/organization/organizations';
import RegionalFields from '../../components/organization/RegionalFields';
import ScreenForm from '../../components/ui/ScreenForm';
import ScreenFormFooter from '../../components/ui/ScreenFormFooter';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import SelectInputField from '../../components/ui/SelectInputField';
import TextInputField from '../../components/ui/TextInputField';
import { INDUSTRY_OPTIONS } from '../../config/organizationOptions';
import { useDevice } from '../../context/DeviceContext';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const OrganizationCreateScreen = () => {
    const { region, timeZone } = useDevice().config;
    const { createOrganization } = useSessionActions();
    const isOffline = useIsOffline();
    const form = useValidatedForm({
        schema: organizationResource.createSchema,
        defaultValues: {
            name: '',
            industry: null,
            currency: null,
            fiscalStartMonth: 1,
            country: COUNTRY_CODES.includes(region) ? region : null,
            timeZone,
        },
        onSubmit: createOrganization,
    });

    return (
        <ScreenLayout title="New firm">
            <ScrollContent isNarrow>
                <ScreenForm form={form}>
                    <TextInputField name="name" label="Firm name" autoCapitalize="words" />
                    <SelectInputField
                        name="industry"
                        label="Industry"
                        hint="Sets up your first accounts, leave types and goal suggestions."
                        options={INDUSTRY_OPTIONS}
                    />
                    <RegionalFields />
                </ScreenForm>
            </ScrollContent>
            <ScreenFormFooter
                form={form}
                hint={isOffline && 'Creating a firm needs a connection.'}

                actions={[
                    {
                        label: 'Create firm',
                        isDisabled: isOffline,
                        isBusy: form.isSubmitting,
                        onPress: form.submitForm,
                    },
                ]}
            />
        </ScreenLayout>
    );
};

export default OrganizationCreateScreen;
