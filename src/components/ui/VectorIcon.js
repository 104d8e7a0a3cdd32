// A decorative Material Design icon. The control around it carries the accessibility label.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../../theme/tokens';

const VectorIcon = ({ name, size = 20, color = colors.secondaryText }) => (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default VectorIcon;
