import { useDeferredValue } from 'react';

import Page from './Page';

// A page of rows takes too long to mount in one go. This shows its header at once, and lets React
// build the rest between frames.
export default function drawnInSlices(Screen, title) {
    return function SlicedScreen(props) {
        return useDeferredValue(true, false) ? <Screen {...props} /> : <Page title={title} />;
    };
}
