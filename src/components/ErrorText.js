import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

export default function ErrorText({ children }) {
    useAnnouncement(children);
    if (!children) return null;
    return (
        <AppText role="alert" aria-live="polite" size="small" tone="berry">
            {children}
        </AppText>
    );
}
