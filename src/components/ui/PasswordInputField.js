import { useState } from 'react';

import TextInputField from './TextInputField';
import ToolbarButton from './ToolbarButton';

const PasswordInputField = (props) => {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextInputField
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            secureTextEntry={!isVisible}
            trailing={
                <ToolbarButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? 'Hide password' : 'Show password'}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
};

export default PasswordInputField;
