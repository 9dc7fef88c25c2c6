import { Component } from 'react';

import { toAppError } from '../utilities/errors';
import FailurePage from './FailurePage';

// Without this, an error while drawing leaves a blank page in a browser and closes the app on a phone.
export default class RenderGuard extends Component {
    state = { error: null };

    static getDerivedStateFromError = (error) => ({
        error: { kind: 'screenFailed', detail: error?.message },
    });

    componentDidCatch = (error) => void toAppError(error);

    retry = () => {
        this.props.onRetry();
        this.setState({ error: null });
    };

    render() {
        const { error } = this.state;
        return error ? <FailurePage error={error} onRetry={this.retry} /> : this.props.children;
    }
}
