import { ScrollView } from 'react-native';

import { locations } from '../api/locations';
import { settings } from '../api/settings';
import AppText from '../components/AppText';
import Button from '../components/Button';
import { FormatPicker, QualitySlider } from '../components/FormatControls';
import Page from '../components/Page';
import SettingRow from '../components/SettingRow';
import SwitchRow from '../components/SwitchRow';
import useHistory from '../state/useHistory';
import useObservable from '../state/useObservable';

const Heading = ({ children }) => (
    <AppText role="heading" strong size="small" tone="berry" className="mt-5">
        {children}
    </AppText>
);

export default function Settings({ navigation }) {
    const values = useObservable(settings);
    const { byDefault } = useObservable(locations);
    const { entries, isWhole } = useHistory();
    const bind = (name) => ({
        value: values[name],
        onChange: (value) => settings.change({ [name]: value }),
    });

    return (
        <Page title="Settings">
            <ScrollView contentContainerClassName="px-4 pb-4">
                <Heading>Defaults</Heading>
                <FormatPicker label="Default format" idPrefix="default-" {...bind('defaultFormat')} />
                <QualitySlider label="Default quality" idPrefix="default-" {...bind('defaultQuality')} />
                <SwitchRow
                    label="Keep Aspect Ratio by default"
                    testID="default-keep-aspect"
                    {...bind('defaultKeepAspect')}
                />
                <SettingRow label="Default save location" detail={locations.labelOf(byDefault)}>
                    <Button
                        label="Change"
                        aria-label="Change default save location"
                        look="link"
                        testID="default-location"
                        onPress={() => navigation.navigate('DefaultLocation')}
                    />
                </SettingRow>

                <Heading>Deleting</Heading>
                <SwitchRow
                    label="Also delete file from storage"
                    detail="When you delete an entry in History"
                    testID="delete-file"
                    {...bind('deleteFileWithEntry')}
                />
                <Button
                    label="Clear history"
                    icon="delete-sweep"
                    look="tinted"
                    testID="clear-history"
                    className="mt-4"
                    disabled={entries.length === 0 && isWhole}
                    onPress={() => navigation.navigate('ClearHistory')}
                />
            </ScrollView>
        </Page>
    );
}
