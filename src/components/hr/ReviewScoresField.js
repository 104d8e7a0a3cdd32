// The review form's `scores`: one row of 1 to 5 for each of `criteria`.
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { findScore, SCORE_VALUES } from '@firmstead/domain/hr/reviews';
import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import ListSection from '../ui/ListSection';
import ChoiceButtons from './ChoiceButtons';
import { describeScore } from './hrFormat';

const ScoreRow = ({ criterion, score, onSelect }) => (
    <View style={styles.row}>
        <View style={styles.column}>
            <AppText variant="emphasis">{criterion}</AppText>
            <AppText variant="secondary">{describeScore(score)}</AppText>
        </View>
        <View style={styles.column}>
            <ChoiceButtons
                role="radio"
                options={SCORE_VALUES.map((value) => ({
                    value,
                    label: value,
                    accessibleLabel: `${criterion}: ${value} of 5`,
                }))}
                selectedValues={[score]}
                onSelect={onSelect}
            />
        </View>
    </View>
);

const ReviewScoresField = ({ criteria }) => {
    const { value: scores, errorMessage } = useFormField('scores');
    // The field's own setter would take scores with a criterion named "target" for a change event.
    const { setValue } = useFormContext();

    return (
        <>
            <ListSection title="Scores">
                {criteria.map((criterion) => (
                    <ScoreRow
                        key={criterion}
                        criterion={criterion}
                        score={findScore(scores, criterion)}
                        onSelect={(score) =>
                            setValue(
                                'scores',
                                { ...scores, [criterion]: score },
                                { shouldDirty: true },
                            )
                        }
                    />
                ))}
            </ListSection>
            <Banner message={errorMessage} />
        </>
    );
};

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    column: { flexBasis: 240, flexGrow: 1 },
});

export default ReviewScoresField;
