import { View } from 'react-native';

import AppText from './AppText';
import ErrorText from './ErrorText';
import FileName from './FileName';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';

// A file in Results or History. `press` makes its main part a button; `trailing` sits beside it.
export default function OutputCard({
    name,
    thumbnail,
    details,
    problem,
    press,
    trailing,
    actions,
    isSelected,
    testID,
}) {
    const Main = press ? Tappable : View;
    return (
        <View
            testID={testID}
            className={`mx-2.5 mt-2.5 rounded-[10px] border ${isSelected ? 'border-raspberry bg-blush' : 'border-divider bg-white'}`}
        >
            <View className="flex-row items-center">
                <Main
                    className={`flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5 ${press ? 'active:opacity-70' : ''} ${trailing ? '' : 'pr-2.5'}`}
                    {...press}
                >
                    <Thumbnail side={56} {...thumbnail} />
                    <View className="flex-1">
                        <FileName strong name={name} />
                        {details.map((detail) => (
                            <AppText key={detail} size="small" tone="muted">
                                {detail}
                            </AppText>
                        ))}
                        <ErrorText>{problem}</ErrorText>
                    </View>
                </Main>
                {trailing}
            </View>
            {actions && <View className="flex-row border-t border-divider">{actions}</View>}
        </View>
    );
}
