// A stack of dialogs above the navigator. They keep their state when the layout under them changes.
import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { hideConfirmation } from '../utils/confirmations';

const DialogContext = createContext(null);

/** Returns `openDialog(Component, props)`. The component also receives `onClose`. */
export const useOpenDialog = () => useContext(DialogContext);

export const DialogProvider = ({ children }) => {
    const [dialogs, setDialogs] = useState([]);
    const lastKeyRef = useRef(0);

    const openDialog = useCallback((Component, props) => {
        Keyboard.dismiss();
        hideConfirmation();
        lastKeyRef.current += 1;
        const key = lastKeyRef.current;
        const onClose = () =>
            setDialogs((current) => current.filter((dialog) => dialog.key !== key));
        // A double tap would otherwise open the same dialog twice.
        setDialogs((current) =>
            current.at(-1)?.Component === Component
                ? current
                : [...current, { key, Component, props, onClose }],
        );
    }, []);

    return (
        <DialogContext value={openDialog}>
            <View style={styles.content} aria-hidden={dialogs.length > 0} collapsable={false}>
                {children}
            </View>
            {dialogs.map(({ key, Component, props, onClose }, index) => (
                <View
                    key={key}
                    style={StyleSheet.absoluteFill}
                    aria-hidden={index < dialogs.length - 1}
                    collapsable={false}
                >
                    <Component {...props} onClose={onClose} />
                </View>
            ))}
        </DialogContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});
