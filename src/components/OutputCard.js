import { View } from 'react-native';

import AppText from './AppText';
import ErrorText from './ErrorText';
import FileName from './FileName';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';

const BUTTON_SIDE = 48;

// A file in Results or History. `press` makes the card a button. The name has the whole width, and
// `icons`, an array of 48-point buttons, lie beside the details. `action` is a row beneath.
export default function OutputCard({
    name,
    thumbnail,
    details,
    problem,
    press,
    icons = [],
    action,
    isSelected,
    testID,
}) {
    const Main = press ? Tappable : View;
    return (
        <View
            testID={testID}
            className={`mx-2.5 mt-2.5 rounded-[10px] border ${isSelected ? 'border-raspberry bg-blush' : 'border-divider bg-white'}`}
        >
            <View>
                <Main
                    className={`flex-row items-center gap-2.5 py-1.5 pl-2.5 ${press ? 'active:opacity-70' : ''}`}
                    {...press}
                >
                    <Thumbnail side={48} {...thumbnail} />
                    <View className="flex-1">
                        <FileName strong name={name} className="mr-2.5" />
                        <View className="min-h-10" style={{ marginRight: icons.length * BUTTON_SIDE || 10 }}>
                            {details.map((detail) => (
                                <AppText key={detail} size="small" tone="muted">
                                    {detail}
                                </AppText>
                            ))}
                            <ErrorText>{problem}</ErrorText>
                        </View>
                    </View>
                </Main>
                <View pointerEvents="box-none" className="absolute bottom-0 right-0 flex-row">
                    {icons}
                </View>
            </View>
            {action && <View className="border-t border-divider">{action}</View>}
        </View>
    );
}
