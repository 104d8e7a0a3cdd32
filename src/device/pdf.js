// Renders HTML to a PDF in the cache. Android runs scripts in `html`, so callers escape every value.
import { generatePDF } from 'react-native-html-to-pdf';

import { convertPathToUri, moveToCache } from './fileSystem';

// In points.
const PAGE_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

// Android ignores these, and takes its margins from the document's @page rule.
const IOS_OPTIONS = { padding: 40, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

const renderPdf = async ({ html, name, pageSize }) => {
    const { filePath } = await generatePDF({ html, ...PAGE_SIZES[pageSize], ...IOS_OPTIONS });
    return moveToCache(convertPathToUri(filePath), name);
};

// The library has one WebView. During a call, Android rejects a second and iOS abandons the first.
let lastRenderPromise;

const createPdf = (options) => {
    lastRenderPromise = Promise.allSettled([lastRenderPromise]).then(() => renderPdf(options));
    return lastRenderPromise;
};

export const pdf = { createPdf };
