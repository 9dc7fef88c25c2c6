import { memo } from 'react';
import { View } from 'react-native';

import { messageFor } from '../utilities/messages';
import AppText from './AppText';
import FileName from './FileName';
import Icon from './Icon';

const MARKS = {
    processing: ['autorenew', 'charcoal', 'resizing'],
    done: ['check-circle', 'success', 'saved'],
    failed: ['error', 'berry', 'failed'],
};

// `problem` is the kind of error that stopped the item or its save.
function ProgressRow({ name, status, problem }) {
    const [icon, color, spoken] = MARKS[problem ? 'failed' : status];
    const reason = problem && messageFor({ kind: problem });
    return (
        <View
            accessible
            aria-label={`${name}, ${reason ?? spoken}`}
            className="flex-row items-center gap-2 py-1"
        >
            <Icon name={icon} color={color} size={20} />
            <View className="flex-1">
                <FileName name={name} size="small" />
                {reason && (
                    <AppText size="small" tone="berry">
                        {reason}
                    </AppText>
                )}
            </View>
        </View>
    );
}

export default memo(ProgressRow);
