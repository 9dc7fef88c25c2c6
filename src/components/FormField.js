import { useController } from 'react-hook-form';

import TextField from './TextField';

export default function FormField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <TextField
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}
