// A location as the user sees it in a file manager or in Photos.
import { ICLOUD, PRIMARY } from './disk';
import { addMediaRow } from './mediaStore';

export function folderPath(phone, location) {
    const paths = phone.isAndroid
        ? {
              pictures: `${PRIMARY}/Pictures/Image Resizer`,
              documents: `${PRIMARY}/Documents`,
              custom: `${PRIMARY}/Work`,
          }
        : { documents: phone.disk.documents, custom: `${ICLOUD}/Work` };
    return paths[location] ?? location;
}

function photosApp({ photos }) {
    const idOf = (name) => [...photos.keys()].find((id) => photos.get(id).name === name);
    return {
        isAddOnly: true,
        names: () => [...photos.values()].map((photo) => photo.name).sort(),
        read: (name) => photos.get(idOf(name)).bytes,
        write: (name, bytes) => photos.set(`ph://${name}`, { name, bytes: Buffer.from(bytes) }),
        remove: (name) => photos.delete(idOf(name)),
        destroy: () => photos.clear(),
        create() {},
    };
}

// `location` may also be a path.
export function folderOn(phone, location) {
    if (!phone.isAndroid && location === 'pictures') return photosApp(phone);
    const { disk } = phone;
    const pathOf = (name) => `${folderPath(phone, location)}/${name}`;
    return {
        names: () =>
            disk
                .list(folderPath(phone, location))
                .filter((name) => name !== '.resizer')
                .map((name) => name.normalize('NFC'))
                .sort(),
        read: (name) => disk.read(pathOf(name)),
        write(name, bytes) {
            disk.plant(pathOf(name), bytes);
            if (location === 'pictures') addMediaRow(phone, pathOf(name), false);
        },
        remove: (name) => disk.remove(pathOf(name)),
        destroy: () => disk.remove(folderPath(phone, location)),
        create: () => disk.makeFolder(folderPath(phone, location)),
    };
}

// Everything the app keeps outside the user's folders, by kind.
export const appFiles = ({ disk }) => ({
    temporary: disk.filesUnder(disk.cache),
    staged: disk.filesUnder(`${disk.documents}/.resizer/unsaved`),
    photoCopies: disk.filesUnder(`${disk.documents}/.resizer/photos`),
    historyPages: disk.filesUnder(`${disk.documents}/.resizer/history`),
});
