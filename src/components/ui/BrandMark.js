// Firmstead's mark: three bars that form an F.
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../../theme/tokens';

const BrandMark = ({ size = 36 }) => (
    <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.accent} />
        <Rect x={13} y={12} width={23} height={7} rx={2.5} fill={colors.surface} />
        <Rect x={13} y={21} width={16} height={6.5} rx={2.5} fill={colors.surface} opacity={0.88} />
        <Rect
            x={13}
            y={29.5}
            width={8}
            height={6.5}
            rx={2.5}
            fill={colors.surface}
            opacity={0.76}
        />
    </Svg>
);

export default BrandMark;
