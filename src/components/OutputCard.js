import { View } from 'react-native';

import { outputSize } from '../utilities/geometry';
import AppText from './AppText';
import FileName from './FileName';
import Icon from './Icon';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';

const BUTTON_SIDE = 48;
const PICTURE_BOX = { width: 48, height: 48 };

// A file in Results or History. `press` makes the card a button. The name has the whole width, and
// `icons`, an array of 48-point buttons, lie beside the details. `action` is a row beneath.
// `thumbnail` is `{ subject, loadPreview }`, or `{ icon }` when there is nothing to show.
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
                    <View testID="output-picture" className="items-center justify-center" style={PICTURE_BOX}>
                        {thumbnail.subject ? (
                            <View className="overflow-hidden rounded">
                                <Thumbnail
                                    {...thumbnail}
                                    {...outputSize(thumbnail.subject, PICTURE_BOX, 'fit')}
                                />
                            </View>
                        ) : (
                            <Icon name={thumbnail.icon} color="muted" />
                        )}
                    </View>
                    <View className="flex-1">
                        <FileName strong size="small" name={name} className="mr-2.5" />
                        <View className="min-h-10" style={{ marginRight: icons.length * BUTTON_SIDE || 10 }}>
                            {details.map((detail) => (
                                <AppText key={detail} size="small" tone="muted">
                                    {detail}
                                </AppText>
                            ))}
                            {problem && (
                                <AppText size="small" tone="berry">
                                    {problem}
                                </AppText>
                            )}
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
