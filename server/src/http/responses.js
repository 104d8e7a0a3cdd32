import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** A handler's result that is not JSON. `content` is text, a Buffer or a Readable. */
export class ContentResponse {
    constructor({ contentType, content, fileName }) {
        this.contentType = contentType;
        this.content = content;
        this.fileName = fileName;
    }
}

const ignoreClientDisconnect = (error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
    }
};

const sendContent = async (response, { contentType, content, fileName }) => {
    if (fileName) {
        response.attachment(fileName);
    }
    response.type(contentType);
    if (content instanceof Readable) {
        await pipeline(content, response).catch(ignoreClientDisconnect);
    } else {
        response.send(content);
    }
};

export const sendResult = async (response, result, status) => {
    if (result instanceof ContentResponse) {
        await sendContent(response, result);
    } else if (result === undefined || result === null) {
        response.status(status ?? 204).end();
    } else {
        response.status(status ?? 200).json(result);
    }
};
