// A location as the user sees it in a file manager or in Photos.
import fs from 'node:fs';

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

const fillerNames = (count) => Array.from({ length: count }, (_, index) => `filler${index}.jpg`);

function photosApp({ photos }) {
    const idOf = (name) => [...photos.keys()].find((id) => photos.get(id).name === name);
    return {
        isAddOnly: true,
        names: () => [...photos.values()].map((photo) => photo.name).sort(),
        read: (name) => photos.get(idOf(name)).bytes,
        // Under a name that is there, this is an edit of that picture.
        write: (name, bytes) =>
            photos.set(idOf(name) ?? `ph://${name}`, {
                ...photos.get(idOf(name)),
                name,
                bytes: Buffer.from(bytes),
                modificationTime: Date.now(),
            }),
        remove: (name) => photos.delete(idOf(name)),
        destroy: () => photos.clear(),
        create() {},
        fill: (count) => fillerNames(count).forEach((name) => photos.set(name, { name })),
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
            const isNew = !disk.stat(pathOf(name));
            disk.plant(pathOf(name), bytes);
            if (location === 'pictures' && isNew) addMediaRow(phone, pathOf(name), false);
        },
        remove: (name) => disk.remove(pathOf(name)),
        destroy: () => disk.remove(folderPath(phone, location)),
        setReadOnly: (isReadOnly = true) =>
            disk.readOnly[isReadOnly ? 'add' : 'delete'](folderPath(phone, location)),
        create: () => disk.makeFolder(folderPath(phone, location)),
        // Straight to the disk, since a lookup for each would take minutes.
        fill(count) {
            const hostFolder = disk.hostPath(folderPath(phone, location));
            for (const name of fillerNames(count)) {
                fs.writeFileSync(`${hostFolder}/${name}`, '');
                phone.mediaRows.set(`filler/${name}/0`, {
                    id: `filler/${name}/0`,
                    path: pathOf(name),
                    isOwn: true,
                });
            }
        },
    };
}

// Everything the app keeps outside the user's folders, by kind.
export const appFiles = ({ disk }) => ({
    temporary: disk.filesUnder(disk.cache),
    staged: disk.filesUnder(`${disk.documents}/.resizer/unsaved`),
    photoCopies: disk.filesUnder(`${disk.documents}/.resizer/photos`),
    historyPages: disk.filesUnder(`${disk.documents}/.resizer/history`),
});
