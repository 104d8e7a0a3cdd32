// The FooterBar of a ScreenForm. It also reports field errors, which may be scrolled out of view.
import { useFormState } from 'react-hook-form';

import FooterBar from './FooterBar';

const ScreenFormFooter = ({ form, ...footerProps }) => {
    const { errors } = useFormState({ control: form.methods.control });
    const fieldErrorNotice = Object.keys(errors).length > 0 && 'Correct the marked fields first.';
    return <FooterBar errorMessage={form.errorMessage ?? fieldErrorNotice} {...footerProps} />;
};

export default ScreenFormFooter;
