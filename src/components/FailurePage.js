import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { messageFor } from '../utilities/messages';
import ActionBar from './ActionBar';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Page from './Page';

// Takes the place of the whole app when it cannot start, or cannot draw a screen.
export default function FailurePage({ error, isBusy, onRetry }) {
    useEffect(() => void SplashScreen.hide(), []);
    return (
        <Page title="Image Resizer">
            <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-6">
                <Icon name="error-outline" size={56} color="berry" />
                <AppText role="alert" strong size="large" className="text-center">
                    {messageFor(error)}
                </AppText>
                <AppText className="text-center">Your saved images are not affected.</AppText>
                <AppText selectable size="small" tone="muted" className="max-w-full text-center">
                    {error.cause?.kind === 'stalled' ? "Storage didn't answer" : error.detail}
                </AppText>
            </ScrollView>
            <ActionBar isAtScreenEdge>
                <Button
                    label="Try again"
                    testID="start-retry"
                    className="flex-1"
                    isBusy={isBusy}
                    onPress={onRetry}
                />
            </ActionBar>
        </Page>
    );
}
