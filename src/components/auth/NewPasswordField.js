import { MIN_PASSWORD_LENGTH } from '@firmstead/domain/limits';
import PasswordInputField from '../ui/PasswordInputField';

const NewPasswordField = ({ form }) => (
    <PasswordInputField
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => form.submitForm()}
    />
);

export default NewPasswordField;
