// The design tokens. The accent marks the primary action, the selection and links; status colours
// mark status only.

export const colors = {
    background: '#F4F5F7',
    surface: '#FFFFFF',
    mutedSurface: '#F9FAFB',
    pressedSurface: '#F2F4F7',
    border: '#E4E7EC',
    divider: '#EAECF0',
    scrim: 'rgba(16, 24, 40, 0.45)',
    shadow: 'rgba(16, 24, 40, 0.16)',
    primaryText: '#101828',
    secondaryText: '#475467',
    captionText: '#667085',
    faintIcon: '#98A2B3',
    accent: '#4F46E5',
    pressedAccent: '#4338CA',
    accentTint: '#EEF2FF',
};

export const toneColors = {
    success: { text: '#067647', tint: '#ECFDF3', dot: '#17B26A' },
    warning: { text: '#B54708', tint: '#FFFAEB', dot: '#F79009' },
    danger: { text: '#B42318', tint: '#FEF3F2', dot: '#F04438' },
    info: { text: '#175CD3', tint: '#EFF8FF', dot: '#2E90FA' },
    violet: { text: '#6941C6', tint: '#F4F3FF', dot: '#7A5AF8' },
    accent: { text: colors.accent, tint: colors.accentTint, dot: colors.accent },
    neutral: { text: colors.secondaryText, tint: colors.pressedSurface, dot: colors.faintIcon },
};

export const avatarColors = [
    { text: '#3538CD', tint: '#E0EAFF' },
    { text: '#067647', tint: '#DCFAE6' },
    { text: '#B54708', tint: '#FEF0C7' },
    { text: '#C11574', tint: '#FCE7F6' },
    { text: '#175CD3', tint: '#D1E9FF' },
    { text: '#5925DC', tint: '#EBE9FE' },
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 6, md: 10, lg: 12, xl: 16 };

export const sizes = { touchTarget: 44, toolbar: 60, sidebar: 232, rail: 72, listPane: 340 };

// Each weight is a font file of its own, whose name is its PostScript name on both platforms.
export const fonts = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

const buildTextStyle = (fontFamily, fontSize, lineHeight, color = colors.primaryText) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
});

export const textStyles = {
    display: buildTextStyle(fonts.bold, 24, 30),
    metric: buildTextStyle(fonts.semibold, 20, 28),
    title: buildTextStyle(fonts.semibold, 17, 22),
    strong: buildTextStyle(fonts.semibold, 15, 20),
    emphasis: buildTextStyle(fonts.medium, 15, 20),
    body: buildTextStyle(fonts.regular, 15, 20),
    label: buildTextStyle(fonts.semibold, 13, 18, colors.secondaryText),
    status: buildTextStyle(fonts.medium, 13, 18, colors.secondaryText),
    secondary: buildTextStyle(fonts.regular, 13, 18, colors.secondaryText),
    column: buildTextStyle(fonts.semibold, 12, 16, colors.secondaryText),
    caption: buildTextStyle(fonts.regular, 12, 16, colors.captionText),
};

export const MAX_FONT_SCALE = 1.3;

/** The white, rounded container of grouped rows, tables and metrics. */
export const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
};
