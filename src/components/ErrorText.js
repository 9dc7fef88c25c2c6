import AppText from './AppText';

export default function ErrorText({ children }) {
    if (!children) return null;
    return (
        <AppText role="alert" aria-live="polite" size="small" tone="berry">
            {children}
        </AppText>
    );
}
