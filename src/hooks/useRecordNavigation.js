// Opens any record's screen or form by resource name, so that modules need not import each other.
import { StackActions, useNavigation } from '@react-navigation/native';

import { useOpenDialog } from '../context/DialogContext';
import { useModules } from '../context/ModulesContext';

export const useRecordNavigation = () => {
    const navigation = useNavigation();
    const openDialog = useOpenDialog();
    const { routes, recordRoutes, recordForms } = useModules();

    const canOpenRoute = (routeName) => routes.some(({ name }) => name === routeName);

    const openRoute = (routeName, params) =>
        navigation.dispatch(StackActions.push(routeName, { ...params, isPushed: true }));

    /** Returns an onPress handler, or undefined when the member may not open the record. */
    const getRecordLink = (resourceName, id) => {
        const routeName = recordRoutes[resourceName];
        return id && canOpenRoute(routeName)
            ? () => openRoute(routeName, { selectedId: id })
            : undefined;
    };

    const canOpenRecordForm = (resourceName) => {
        const { dialog, routeName } = recordForms[resourceName] ?? {};
        return Boolean(dialog) || canOpenRoute(routeName);
    };

    /** `params` are { record, initialValues, failedWrite }. Only a dialog calls `onSaved(record)`. */
    const openRecordForm = (resourceName, { onSaved, ...params } = {}) => {
        const { dialog, routeName } = recordForms[resourceName];
        return dialog
            ? openDialog(dialog, { ...params, onSaved })
            : navigation.navigate(routeName, params);
    };

    /** Selects the record in the list under the form, or else shows it in the form's position. */
    const replaceFormWithRecord = (resourceName, id) => {
        const routeName = recordRoutes[resourceName];
        const previousRoute = navigation.getState().routes.at(-2);
        navigation.dispatch(
            previousRoute.name === routeName
                ? StackActions.popTo(routeName, { selectedId: id }, { merge: true })
                : StackActions.replace(routeName, { selectedId: id, isPushed: true }),
        );
    };

    return {
        canOpenRoute,
        openRoute,
        getRecordLink,
        canOpenRecordForm,
        openRecordForm,
        replaceFormWithRecord,
    };
};
