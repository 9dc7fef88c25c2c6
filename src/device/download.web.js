export const fetchAsStream = (request, { stopSignal }) =>
    fetch(request, { credentials: 'omit', signal: stopSignal });

export async function storeChunks(nextChunk) {
    const chunks = [];
    for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) chunks.push(chunk);
    return new Blob(chunks);
}
