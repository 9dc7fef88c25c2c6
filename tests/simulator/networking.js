// What lies under React Native's XMLHttpRequest (NetworkingModule.kt), on real loopback sockets.
// It follows redirects, has no size limit, returns bodies as base64, and gives every failure one form.
import { EventEmitter } from 'node:events';
import http from 'node:http';

export function createNetworking(phone) {
    const events = new EventEmitter();
    const requests = new Map();

    function fetchInto(id, url, headers, reportsProgress) {
        const complete = (error) =>
            requests.delete(id) && events.emit('didCompleteNetworkResponse', [id, error, false]);
        if (!phone.isOnline || new URL(url).hostname !== '127.0.0.1') {
            setTimeout(() => complete('Unable to resolve host'));
            return;
        }
        const request = http.get(url, { headers, agent: false }, (response) => {
            if (response.headers.location) {
                response.resume();
                return fetchInto(id, new URL(response.headers.location, url).href, headers, reportsProgress);
            }
            const chunks = [];
            let loaded = 0;
            events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
            response.on('data', (chunk) => {
                chunks.push(chunk);
                loaded += chunk.length;
                const total = Number(response.headers['content-length'] ?? -1);
                if (reportsProgress) events.emit('didReceiveNetworkDataProgress', [id, loaded, total]);
            });
            response.on('error', ({ message }) => complete(message));
            response.on('end', () => {
                events.emit('didReceiveNetworkData', [id, Buffer.concat(chunks).toString('base64')]);
                complete(null);
            });
        });
        request.on('error', ({ message }) => complete(message));
        requests.set(id, request);
    }

    let lastId = 0;
    return {
        addListener(name, listener) {
            events.on(name, listener);
            return { remove: () => events.off(name, listener) };
        },
        sendRequest(method, name, url, headers, body, type, reportsProgress, timeout, onId, withCredentials) {
            const id = ++lastId;
            requests.set(id, null);
            onId(id);
            // The app's cookie jar goes along unless the caller opts out (XMLHttpRequest.js).
            fetchInto(
                id,
                url,
                withCredentials ? { ...headers, cookie: 'session=1' } : headers,
                reportsProgress,
            );
        },
        abortRequest(id) {
            requests.get(id)?.destroy();
            requests.delete(id);
        },
    };
}
