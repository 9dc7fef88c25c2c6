export const isGalleryAllowed = async () => true;
export const askForGalleryOnce = async () => true;
export const takeInterruptedPick = async () => [];

// expo-image-picker's web code decodes every photo, and drops the selection over one unknown type.
export function pickFromGallery() {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: true, accept: 'image/*,.heic,.heif', hidden: true });
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            resolve([...input.files].map((file) => ({ name: file.name, take: async () => file, drop() {} })));
            input.remove();
        };
        input.click();
    });
}

// A browser has one picker, so there is no second way in.
export const hasFilePicker = false;
export const pickFiles = pickFromGallery;
