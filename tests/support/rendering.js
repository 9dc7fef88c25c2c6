// For suites that drive a simulated phone's renderer without the screens.
import { launchApi } from '../simulator/api';
import { folderOn } from '../simulator/folders';
import { Phone } from '../simulator/phone';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.disk.dispose()));

export async function start(options) {
    const phone = new Phone({ os: PLATFORM, ...options });
    phones.push(phone);
    return { phone, api: await launchApi(phone) };
}

export function onlyOutput(phone) {
    const folder = folderOn(phone, 'pictures');
    expect(folder.names()).toHaveLength(1);
    return folder.read(folder.names()[0]);
}
