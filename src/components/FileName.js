import AppText from './AppText';

// Enough for "_12.webp".
const END_CHARACTERS = 8;

// One line, shortened in the middle, since similar names differ at their ends. Browsers ignore
// `ellipsizeMode`, so there a rule in public/index.html draws the two parts in `dataSet`.
export default function FileName({ name, ...props }) {
    const characters = [...name];
    const nameEnd = characters.splice(-END_CHARACTERS).join('');
    return (
        <AppText
            numberOfLines={1}
            ellipsizeMode="middle"
            dataSet={{ nameStart: characters.join(''), nameEnd }}
            {...props}
        >
            {name}
        </AppText>
    );
}
