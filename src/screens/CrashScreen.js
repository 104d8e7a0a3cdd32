// The error boundary's fallback.
import AuthLayout from '../components/auth/AuthLayout';
import ActionButton from '../components/ui/ActionButton';
import WindowFrame from '../components/ui/WindowFrame';

const CrashScreen = ({ resetErrorBoundary }) => (
    <WindowFrame>
        <AuthLayout
            title="Something went wrong"
            subtitle="Everything you saved is safe, including changes that haven’t been sent yet."
        >
            <ActionButton label="Back to Home" onPress={resetErrorBoundary} />
        </AuthLayout>
    </WindowFrame>
);

export default CrashScreen;
