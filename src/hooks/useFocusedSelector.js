import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** useSelector, except that a screen covered by another keeps its value until it is focused again. */
export const useFocusedSelector = (selectValue) => {
    const isFocused = useIsFocused();
    return useSelector(selectValue, (previous, next) => !isFocused || previous === next);
};
