import { useController } from 'react-hook-form';

import TextField from './TextField';

// `onTyped` hears the user's typing only, not values that the form sets.
export default function FormField({ control, name, rules, onTyped, ...props }) {
    const { field, fieldState } = useController({ control, name, rules });
    return (
        <TextField
            value={field.value}
            onChangeText={(text) => {
                field.onChange(text);
                onTyped?.(text);
            }}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}
