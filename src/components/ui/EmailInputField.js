import TextInputField from './TextInputField';

const EmailInputField = (props) => (
    <TextInputField
        name="email"
        label="E-mail"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        {...props}
    />
);

export default EmailInputField;
