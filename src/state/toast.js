import Toast from 'react-native-toast-message';

import { messageFor } from '../utilities/messages';

export const showToast = (text) => Toast.show({ type: 'notice', text1: text });

export const showError = (error) => showToast(messageFor(error));
