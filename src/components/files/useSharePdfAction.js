import { useFileExport } from '../../hooks/useFileExport';

/** Returns the props of a "Share PDF" button that shares the result of `renderHtml()`. */
export const useSharePdfAction = (title, renderHtml) => {
    const { sharePdf, isExporting } = useFileExport();
    return {
        label: 'Share PDF',
        icon: 'export-variant',
        variant: 'secondary',
        isBusy: isExporting,
        onPress: () => sharePdf({ title, html: renderHtml() }),
    };
};
