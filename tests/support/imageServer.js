// The links that URL import is tried against.
// Not the global timers, which a simulated phone holds while the app is in the background.
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';

import { photo } from './pictures';
import { listen } from './server';

const MEGABYTE = Buffer.alloc(1024 * 1024);
// "Endless" to the app, which must stop far earlier.
const ENDLESS_MEGABYTES = 400;

export async function startImageServer() {
    const { bytes } = await photo('', 640, 480);
    const requests = [];

    const server = await listen((request, response) => {
        const record = { url: request.url, headers: request.headers, sentMegabytes: 0, isClosed: false };
        requests.push(Object.assign(record, { drop: () => response.destroy() }));
        response.on('close', () => (record.isClosed = true));
        const reply = (status, type, headers) =>
            response.writeHead(status, {
                ...(type && { 'content-type': type }),
                'access-control-allow-origin': '*',
                ...headers,
            });

        function pour(type) {
            reply(200, type);
            const timer = setInterval(() => {
                if (record.isClosed || ++record.sentMegabytes > ENDLESS_MEGABYTES)
                    return clearInterval(timer);
                response.write(MEGABYTE);
            }, 10);
        }

        function drip(status, type) {
            reply(status, type);
            const timer = setInterval(
                () => (record.isClosed ? clearInterval(timer) : response.write('.')),
                50,
            );
        }

        const routes = {
            '/redirect': () => reply(302, 'text/plain', { location: '/beach.jpg' }).end(),
            '/loop': () => reply(302, 'text/plain', { location: '/loop' }).end(),
            '/404': () => reply(404, 'text/html').end('Not found'),
            '/500': () => reply(500, 'image/jpeg').end(bytes),
            '/page': () => reply(200, 'text/html; charset=utf-8').end('<html></html>'),
            '/fake.jpg': () => reply(200, 'image/jpeg').end('not a picture at all'),
            '/empty.jpg': () => reply(200, 'image/jpeg').end(),
            '/shouting.jpg': () => reply(200, 'IMAGE/JPEG; q=1').end(bytes),
            '/download.bin': () => reply(200, 'application/octet-stream').end(bytes),
            '/untyped': () => reply(200, null).end(bytes),
            '/long.jpg': () => reply(200, 'image/jpeg').end(Buffer.concat([bytes, MEGABYTE, MEGABYTE])),
            '/stall': () => {},
            '/held.jpg': () => {
                const answer = () =>
                    Object.assign(record, { wasAnswered: true }) && reply(200, 'image/jpeg').end(bytes);
                const timer = setTimeout(answer, 25_000);
                response.on('close', () => clearTimeout(timer));
            },
            '/drip': () => drip(200, 'image/jpeg'),
            '/endless-page': () => drip(200, 'text/html'),
            '/endless-error': () => drip(503, 'image/jpeg'),
            '/endless': () => pour('image/jpeg'),
            '/huge': () => reply(200, 'image/jpeg', { 'content-length': 60 * 1024 * 1024 }).write(MEGABYTE),
        };
        (routes[request.url] ?? (() => reply(200, 'image/jpeg').end(bytes)))();
    });
    return { ...server, requests };
}
