// The share sheet as a download. A page cannot render a PDF, so a PDF is its HTML, ready to print.

const HTML_TYPE = 'text/html';

export const createBrowserSharing = (files) => {
    const createPdf = async ({ html, pageSize }) => {
        const pageRule = `<style>@page { size: ${pageSize}; }</style>`;
        return files.registerBlob(new Blob([html, pageRule], { type: HTML_TYPE }));
    };

    const shareFile = async ({ uri, name }) => {
        const blob = files.blobsByUri.get(uri);
        const link = document.createElement('a');
        link.href = files.registerBlob(blob);
        link.download = blob.type === HTML_TYPE ? `${name}.html` : name;
        link.click();
    };

    return { pdf: { createPdf }, share: { shareFile } };
};
