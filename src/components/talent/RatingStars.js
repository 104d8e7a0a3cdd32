// A candidate's rating. It renders nothing without one.
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '@firmstead/domain/talent/recruiting';
import { colors } from '../../theme/tokens';
import VectorIcon from '../ui/VectorIcon';

export const RATINGS = Array.from({ length: MAX_RATING }, (_value, index) => index + 1);

export const getStarIconProps = (isFilled) =>
    isFilled
        ? { name: 'star', color: colors.secondaryText }
        : { name: 'star-outline', color: colors.faintIcon };

const RatingStars = ({ rating }) =>
    rating ? (
        <View accessible aria-label={`${rating} of ${MAX_RATING} stars`} style={styles.stars}>
            {RATINGS.map((value) => (
                <VectorIcon key={value} size={16} {...getStarIconProps(value <= rating)} />
            ))}
        </View>
    ) : null;

const styles = StyleSheet.create({
    stars: { flexDirection: 'row' },
});

export default RatingStars;
