// Sets a rating. Pressing the current one clears it.
import { Pressable, StyleSheet, View } from 'react-native';

import { formatCount } from '@firmstead/domain/text';
import { sizes } from '../../theme/tokens';
import FieldLayout from '../ui/FieldLayout';
import VectorIcon from '../ui/VectorIcon';
import { getStarIconProps, RATINGS } from './RatingStars';

const RatingInput = ({ rating, onChange }) => (
    <FieldLayout label="Rating">
        <View role="radiogroup" aria-label="Rating" style={styles.stars}>
            {RATINGS.map((value) => (
                <Pressable
                    key={value}
                    role="radio"
                    aria-label={formatCount(value, 'star')}
                    aria-checked={value === rating}
                    style={({ pressed }) => [styles.star, pressed && styles.pressed]}
                    onPress={() => onChange(value === rating ? null : value)}
                >
                    <VectorIcon size={28} {...getStarIconProps(value <= rating)} />
                </Pressable>
            ))}
        </View>
    </FieldLayout>
);

const styles = StyleSheet.create({
    stars: { flexDirection: 'row' },
    star: { height: sizes.touchTarget, justifyContent: 'center', width: sizes.touchTarget },
    pressed: { opacity: 0.5 },
});

export default RatingInput;
