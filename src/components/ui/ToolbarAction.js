// A toolbar's labelled button, which shrinks to its icon on a narrow window.
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors } from '../../theme/tokens';
import ActionButton from './ActionButton';
import ToolbarButton from './ToolbarButton';

const ToolbarAction = (props) => {
    const { isNarrow } = useWindowSizeClass();
    return isNarrow ? (
        <ToolbarButton color={colors.accent} {...props} />
    ) : (
        <ActionButton variant="secondary" {...props} />
    );
};

export default ToolbarAction;
