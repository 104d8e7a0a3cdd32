// One question that the server asks about the file, with its choices.
import { colors } from '../../theme/tokens';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import RowContainer from '../ui/RowContainer';
import VectorIcon from '../ui/VectorIcon';

const QuestionSection = ({ question: { option, prompt, choices, answer }, onAnswer }) => (
    <ListSection>
        <RowContainer>
            <AppText variant="strong" role="heading" tone={answer === null && 'warning'}>
                {prompt}
            </AppText>
        </RowContainer>
        {choices.map(({ value, label }) => (
            <ListRow
                key={value}
                role="radio"
                leading={
                    <VectorIcon
                        name={value === answer ? 'radiobox-marked' : 'radiobox-blank'}
                        color={colors.accent}
                    />
                }
                title={label}
                hasChevron={false}
                isSelected={value === answer}
                onPress={() => onAnswer(option, value)}
            />
        ))}
    </ListSection>
);

export default QuestionSection;
