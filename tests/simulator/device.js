// A simulated phone with the whole app on it, driven through its screens.
// tests/browser/device.js offers the same methods for Chromium.
import { fireEvent, render } from '@testing-library/react-native/pure';
import { createElement, Profiler } from 'react';
import { ActionSheetIOS, BackHandler, StyleSheet } from 'react-native';

import { until } from '../support/until';
import { folderOn } from './folders';
import { startProcess } from './launch';
import { setAppState, stopTimersInBackground } from './lifecycle';
import { takeStyleFaults } from './nativeStyles';
import { Phone } from './phone';
import { screenOf, textOf } from './screen';

export const VARIANTS =
    PLATFORM === 'android'
        ? [28, 29, 34].map((apiLevel) => [`API ${apiLevel}`, { apiLevel }])
        : [['iOS', {}]];

const ROW_HEIGHT = 150;
const LIST_HEIGHT = 600;
const QUEUE_HEIGHT = 50 * ROW_HEIGHT;

const layout = (y, height) => ({ nativeEvent: { layout: { x: 0, y, width: 390, height } } });

export async function createDevice(options) {
    const phone = new Phone({ os: PLATFORM, ...options });
    let view = null;
    let screen = null;
    let sheet = null;
    let backHandlers = [];
    const watchers = [];

    const laidOut = new WeakSet();

    // Nothing has a size here, and the queue draws further rows only once it has one.
    function layOutQueue() {
        const [list] = screen.byId('resize-scroll');
        if (!list) return;
        const rows = list.children[0].children.slice(1, -1).filter((row) => row.props.onFocusCapture);
        if (!laidOut.has(list)) {
            list.props.onLayout(layout(0, LIST_HEIGHT));
            list.props.onContentSizeChange(390, QUEUE_HEIGHT);
        }
        rows.forEach(
            (row, index) => laidOut.has(row) || row.props.onLayout(layout(index * ROW_HEIGHT, ROW_HEIGHT)),
        );
        [list, ...rows].forEach((node) => laidOut.add(node));
    }

    function byId(id) {
        if (id.startsWith('queue-')) layOutQueue();
        return screen.byId(id);
    }

    const found = (what, query, index = 0) =>
        until(
            () => query()[index],
            () => `No ${what} in:\n${device.screenText()}`,
        );
    const menuIndex = (label) => sheet?.options.options.indexOf(label) ?? -1;

    async function act(node, event, ...args) {
        fireEvent(screen.elementOf(node), event, ...args);
        // The app goes on updating by itself between taps.
        global.IS_REACT_ACT_ENVIRONMENT = false;
    }

    async function mount(firstScreen) {
        const onRender = () => view && watchers.forEach((watch) => watch());
        view = render(
            createElement(Profiler, { id: 'app', onRender }, createElement(require('../../App').default)),
        );
        screen = screenOf(view);
        global.IS_REACT_ACT_ENVIRONMENT = false;
        if (firstScreen) await found('first screen', () => byId(firstScreen));
    }

    function unmount() {
        view?.unmount();
        view = null;
        global.IS_REACT_ACT_ENVIRONMENT = false;
    }

    let suspension = null;

    const device = {
        phone,
        // Kills the app if it runs, and starts it. `firstScreen` is a test id to wait for, or null.
        async launch(firstScreen = 'tab-resize') {
            // No user restarts the app between a tap and the write that stores it.
            await phone.calm();
            unmount();
            startProcess(phone);
            ActionSheetIOS.showActionSheetWithOptions = (sheetOptions, choose) =>
                (sheet = { options: sheetOptions, choose });
            backHandlers = [];
            BackHandler.addEventListener = (name, handler) => {
                backHandlers.unshift(handler);
                return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
            };
            await mount(firstScreen);
        },
        dispose() {
            unmount();
            if (phone.app) phone.app.isAlive = false;
            jest.useRealTimers();
            phone.disk.dispose();
            expect(takeStyleFaults()).toEqual([]);
        },

        // The screen
        screenText: () => screen.lines().join('\n'),
        texts: (id) => byId(id).map(textOf),
        // Resolves to a function that gives each text the element has shown since, however briefly.
        recordTexts(id) {
            const seen = new Set();
            watchers.push(() => device.texts(id).forEach((text) => seen.add(text)));
            return () => [...seen];
        },
        findAll: (predicate) => view.UNSAFE_root.findAll(predicate),
        valueOf: (id) => byId(id)[0].props.value,
        isDisabled: (id) => Boolean(byId(id)[0].props.accessibilityState?.disabled),
        tap: async (id, index) => act(await found(id, () => byId(id), index), 'press'),
        async doubleTap(id) {
            const node = await found(id, () => byId(id));
            await Promise.all([act(node, 'press'), act(node, 'press')]);
        },
        tapLabel: async (label) => act(await found(label, () => screen.byLabel(label)), 'press'),
        type: async (id, text) => act(await found(id, () => byId(id)), 'changeText', text),
        toggle: async (id) =>
            act(byId(id)[0], 'valueChange', !(byId(id)[0].props.value ?? byId(id)[0].props.on)),
        slide: (id, value) => act(byId(id)[0], 'valueChange', value),
        // Nothing has a size here, so a list stays at its first rows until this gives it one.
        layOutLists() {
            for (const list of view.root.findAll(
                (node) => node.type === 'RCTScrollView' && node.props.data,
            )) {
                list.props.onLayout(layout(0, options?.height ?? LIST_HEIGHT));
                list.props.onContentSizeChange(390, list.props.data.length * ROW_HEIGHT);
                list.findAll((node) => node.props.onCellLayout && node.props.cellKey).forEach(
                    ({ props: { onCellLayout, cellKey, index } }) =>
                        onCellLayout(layout(index * ROW_HEIGHT, ROW_HEIGHT), cellKey, index),
                );
            }
        },
        scrollQueue: (y) =>
            byId('resize-scroll')[0].props.onScroll({
                timeStamp: Date.now(),
                nativeEvent: {
                    contentOffset: { x: 0, y },
                    contentSize: { width: 390, height: QUEUE_HEIGHT },
                    layoutMeasurement: { width: 390, height: LIST_HEIGHT },
                },
            }),
        // The clear part of each picture, in shares of its width and height.
        clearParts: () =>
            byId('crop-picture').map((picture) => {
                const shade = picture.children[1];
                if (!shade) return { x: 0, y: 0, width: 1, height: 1 };
                const [whole, frame] = [picture, shade].map((node) => StyleSheet.flatten(node.props.style));
                const { translateX, translateY } = Object.assign({}, ...frame.transform);
                const [width, height] = ['width', 'height'].map(
                    (side) => (frame[side] - 2 * frame.borderWidth) / whole[side],
                );
                return {
                    x: (1 - width) / 2 + translateX / whole.width,
                    y: (1 - height) / 2 + translateY / whole.height,
                    width,
                    height,
                };
            }),
        pressBack: () => backHandlers.some((handler) => handler()),
        async isMenuItemDisabled(label) {
            if (!phone.isAndroid) return sheet.options.disabledButtonIndices.includes(menuIndex(label));
            const item = await found(label, () => screen.byLabel(label));
            return Boolean(item.props.accessibilityState?.disabled);
        },
        async chooseFromMenu(label) {
            if (!phone.isAndroid) {
                await found(label, () => (menuIndex(label) < 0 ? [] : [sheet]));
                if (await device.isMenuItemDisabled(label)) throw new Error(`${label} is disabled`);
                const [index, { choose }] = [menuIndex(label), sheet];
                sheet = null;
                return choose(index);
            }
            // The menu ignores taps until it has slid in.
            const item = await found(label, () => screen.byLabel(label));
            const isOpen = () => screen.byLabel(label).includes(item);
            await until(() => !isOpen() || void act(item, 'press'));
        },

        // The app's life
        background: () => setAppState('background'),
        // iOS freezes an app a few seconds after it leaves the screen; Android may too.
        suspend() {
            device.background();
            phone.isSuspended = true;
            suspension = phone.stall(() => true);
            return suspension;
        },
        foreground() {
            phone.isSuspended = false;
            suspension?.release();
            setAppState('active');
        },
        // Android stops the surface and starts another, while JavaScript lives on (ReactDelegate.kt).
        async recreateActivity() {
            device.background();
            unmount();
            await mount(null);
            device.foreground();
            await found('screen', () => screen.lines());
        },
        purgeCache: () => phone.purgeCache(),

        // The world around the app
        async pickPhotos(photos) {
            phone.answers.photos = photos;
            await device.tap('add-gallery');
        },
        folder: (location) => folderOn(phone, location),
        cancelFolderPicker: (isCancelled = true) => (phone.answers.folder = isCancelled ? null : undefined),
        prompts: () => phone.prompts,
        shared: () => phone.shared,
        setOnline: (isOnline) => (phone.isOnline = isOnline),
        setClipboard: (text) => (phone.clipboard = text),
        storage: () => Object.fromEntries(phone.database),
        store: (key, text) => phone.database.set(key, text),
        takeOverClock({ isRunning = true } = {}) {
            jest.useFakeTimers({
                advanceTimers: isRunning,
                doNotFake: [
                    'setImmediate',
                    'nextTick',
                    'queueMicrotask',
                    'requestIdleCallback',
                    'requestAnimationFrame',
                    'cancelAnimationFrame',
                ],
            });
            stopTimersInBackground();
        },
        // Sets the date without running timers. Needs `takeOverClock`.
        setTime: (time) => jest.setSystemTime(time),
        skipTime: (milliseconds) => jest.advanceTimersByTime(milliseconds),
    };
    return device;
}
