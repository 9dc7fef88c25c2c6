import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors } from '../styles/tokens';

// Decorative: whatever holds an icon carries the label.
export default function Icon({ name, size = 24, color = 'black' }) {
    return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
