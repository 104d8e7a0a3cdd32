// The shapes that victory's `…Component` props receive. victory-native's own forward accessibility
// props, which react-native-svg does not support; the chart has one label instead.
import { Circle, Line, Path, Text } from 'react-native-svg';

// From a label's anchor to its baseline, as a share of the font size.
const BASELINE_OFFSETS = { start: 0.85, middle: 0.35, end: 0 };

export const ChartLine = ({ x1, y1, x2, y2, style }) => (
    <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={style.stroke} />
);

export const ChartPath = ({ d, style: { stroke, strokeWidth, strokeDasharray } }) => (
    <Path
        d={d}
        fill="none"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeDasharray={strokeDasharray}
    />
);

export const ChartPoint = ({ x, y, size, style }) => (
    <Circle cx={x} cy={y} r={size} fill={style.fill} />
);

export const ChartLabel = ({ x, y, text, textAnchor, verticalAnchor, style }) => (
    <Text
        x={x}
        y={y + style.fontSize * BASELINE_OFFSETS[verticalAnchor]}
        textAnchor={textAnchor}
        fill={style.fill}
        fontFamily={style.fontFamily}
        fontSize={style.fontSize}
    >
        {text}
    </Text>
);
