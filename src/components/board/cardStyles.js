import { panelStyle, radii, spacing } from '../../theme/tokens';

export const cardStyle = { ...panelStyle, borderRadius: radii.md, padding: spacing.md };
