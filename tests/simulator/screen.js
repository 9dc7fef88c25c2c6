// The native views that a user can reach. The Testing Library finds the same ones, but by way of every
// component above each, which took a quarter of all the suites' time.
import { StyleSheet } from 'react-native';

const isHidden = ({ props }) =>
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none';

const isModal = ({ props }) => props['aria-modal'] ?? props.accessibilityViewIsModal;

function collect(parent, views) {
    const children = parent.children.filter((child) => child.props);
    const modals = children.filter(isModal);
    for (const child of children) {
        if (isHidden(child) || modals.some((modal) => modal !== child)) continue;
        views.push(child);
        if (!isLine(child)) collect(child, views);
    }
    return views;
}

// A file name is two texts that read as one.
const isLine = (view) => view.type === 'Text' || view.props?.testID === 'file-name';

export const textOf = (view) => view.text ?? view.children.map(textOf).join(isLine(view) ? '' : '\n');

// `rendered` is what the Testing Library's `render` gave.
export function screenOf(rendered) {
    const { _fiber: top, constructor: TestInstance } = rendered.UNSAFE_root;
    let root = top;
    while (root.return) root = root.return;
    const where = (matches) => collect(root.stateNode.containerInfo, []).filter(matches);
    return {
        byId: (id) => where(({ props }) => props.testID === id),
        byLabel: (label) => where(({ props }) => (props['aria-label'] ?? props.accessibilityLabel) === label),
        lines: () => where((view) => isLine(view) && textOf(view).trim() !== '').map(textOf),
        // What `fireEvent` takes.
        elementOf: (view) => new TestInstance(view.internalInstanceHandle),
    };
}
