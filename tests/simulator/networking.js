// What lies under Expo's fetch (NativeResponse.kt and .swift), on real loopback sockets. It follows
// redirects, has no limit on size or time, keeps the body until asked to stream it, and never slows the sender.
import { EventEmitter } from 'node:events';
import http from 'node:http';
import { Headers, Request, Response } from 'whatwg-fetch';

// React Native's own, which have no streams. axios chooses its ways by them.
Object.assign(global, { Headers, Request, Response });

const MAX_REDIRECTS = 20;

export function createNetworking(phone, bridge) {
    phone.cachedLinks ??= [];

    class NativeResponse extends EventEmitter {
        native = { state: 'started', queued: [], head: null };

        get status() {
            return this.native.head.statusCode;
        }
        get statusText() {
            return this.native.head.statusMessage;
        }
        get _rawHeaders() {
            return Object.entries(this.native.head.headers);
        }

        startStreaming() {
            return bridge.async('startStreaming', () => {
                const queued = new Uint8Array(Buffer.concat(this.native.queued.splice(0)));
                if (this.native.state === 'completed') return queued;
                if (this.native.state !== 'received') return null;
                this.native.state = 'streaming';
                this.emit('didReceiveResponseData', queued);
                return null;
            });
        }

        cancelStreaming() {}
    }

    class NativeRequest {
        constructor(response) {
            this.response = response;
        }

        start(url, { headers, credentials }) {
            // The app's cookie jar goes along unless the caller opts out.
            const sent = {
                ...Object.fromEntries(headers),
                ...(credentials === 'include' && { cookie: 'session=1' }),
            };
            return bridge.async(
                'fetch',
                () => new Promise((resolve, reject) => this.get(url, sent, resolve, reject)),
            );
        }

        get(url, headers, resolve, reject, redirectCount = 0) {
            const { response } = this;
            const { native } = response;
            const end = (state, ...event) => {
                if (native.state === 'streaming') response.emit(...event);
                native.state = state;
                response.emit('readyForJSFinalization');
            };
            if (!phone.isOnline || new URL(url).hostname !== '127.0.0.1')
                return reject(new Error('Unable to resolve host'));
            if (this.isCancelled) return reject(new Error('Fetch request has been canceled'));
            if (redirectCount > MAX_REDIRECTS)
                return reject(
                    new Error(
                        phone.isAndroid ? 'Too many follow-up requests: 21' : 'too many HTTP redirects',
                    ),
                );
            this.socket = http.get(url, { headers, agent: false }, (head) => {
                if (head.headers.location) {
                    head.resume();
                    return this.get(
                        new URL(head.headers.location, url).href,
                        headers,
                        resolve,
                        reject,
                        redirectCount + 1,
                    );
                }
                // Both use the system's HTTP cache (OkHttpClientProvider.kt, ExpoFetchModule.swift).
                if (!headers['cache-control']?.includes('no-store')) phone.cachedLinks.push(url);
                Object.assign(native, { state: 'received', head });
                head.on('data', (chunk) => {
                    if (native.state === 'streaming')
                        response.emit('didReceiveResponseData', new Uint8Array(chunk));
                    else native.queued.push(chunk);
                });
                head.on('error', ({ message }) => {
                    phone.droppedConnections = (phone.droppedConnections ?? 0) + 1;
                    end('failed', 'didFailWithError', message);
                });
                head.on('end', () => end('completed', 'didComplete'));
                resolve();
            });
            this.socket.on('error', reject);
        }

        cancel() {
            this.isCancelled = true;
            this.socket?.destroy();
        }
    }

    return { NativeResponse, NativeRequest };
}
