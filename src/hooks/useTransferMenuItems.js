// The OverflowMenu items that import and export a resource, and that open a record's history.
import { getExportTable } from '@firmstead/domain/exports/exportTables';
import { buildFileName } from '@firmstead/domain/fileNames';
import { canImportResource, IMPORT_DEFINITIONS } from '@firmstead/domain/imports/importDefinitions';
import { hasPermission } from '@firmstead/domain/permissions';
import { buildUrl } from '../utils/urls';
import { useFileExport } from './useFileExport';
import { useRecordNavigation } from './useRecordNavigation';
import { useSession } from './useSession';
import { useIsOffline } from './useSyncStatus';

/** Returns false when the resource has no import, or the role may not use it. */
export const useImportMenuItem = (resourceName) => {
    const { membership } = useSession();
    const { openRoute } = useRecordNavigation();
    return (
        canImportResource(membership, resourceName) && {
            label: `Import ${IMPORT_DEFINITIONS[resourceName].nouns[1]}`,
            icon: 'tray-arrow-down',
            onPress: () => openRoute('Import', { resourceName }),
        }
    );
};

/** Returns `isExporting`, and `buildExportItem(tableName, query)`, which is false without access. */
export const useExportMenuItems = () => {
    const { membership, today } = useSession();
    const { shareDownload, isExporting } = useFileExport();
    const isOffline = useIsOffline();

    const buildExportItem = (tableName, query) => {
        const { title, resourceName } = getExportTable(tableName);
        return (
            hasPermission(membership, `${resourceName}.read`) && {
                label: `Export ${title.toLowerCase()} as CSV`,
                icon: 'file-delimited-outline',
                disabledReason: isOffline && 'Needs a connection',
                onPress: () =>
                    shareDownload({
                        url: buildUrl(`/exports/${tableName}`, query),
                        name: buildFileName(`${title} ${today}`, 'csv'),
                        type: 'text/csv',
                    }),
            }
        );
    };
    return { buildExportItem, isExporting };
};

export const useHistoryMenuItem = (resourceName, record) => {
    const { openRoute } = useRecordNavigation();
    return {
        label: 'History',
        icon: 'history',
        onPress: () => openRoute('History', { resourceName, recordId: record.id }),
    };
};
