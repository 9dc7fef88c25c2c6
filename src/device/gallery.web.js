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
            resolve([...input.files].map((file) => ({ content: file, name: file.name })));
            input.remove();
        };
        input.click();
    });
}
