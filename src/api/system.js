export { openSystemSettings, readClipboard } from '../device/system';
