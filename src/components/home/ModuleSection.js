// One module's screens as grouped rows, with the counts of `waitingItems`.
import { useNavigation } from '@react-navigation/native';

import { useComputedResponse } from '../../hooks/useComputedResponse';
import { useSession } from '../../hooks/useSession';
import { formatDayCount } from '../hr/hrFormat';
import AppText from '../ui/AppText';
import CountBadge from '../ui/CountBadge';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

const MAIN_LEAVE_TYPE_NAME = 'Annual leave';

const RemainingLeave = () => {
    const { data } = useComputedResponse('/leave-balances');
    const balances = data?.items.filter(({ remainingDays }) => remainingDays !== null) ?? [];
    const balance =
        balances.find(({ typeName }) => typeName === MAIN_LEAVE_TYPE_NAME) ?? balances[0];
    return (
        balance && (
            <AppText variant="secondary">{formatDayCount(balance.remainingDays)} left</AppText>
        )
    );
};

const ModuleSection = ({ module, waitingItems }) => {
    const navigation = useNavigation();
    const { employeeId } = useSession().membership;

    return (
        <ListSection title={module.label}>
            {module.sections.map((section) => (
                <ListRow
                    key={section.name}
                    icon={section.icon ?? module.icon}
                    title={section.label}
                    trailing={
                        section.name === 'MyLeave' && employeeId ? (
                            <RemainingLeave />
                        ) : (
                            <CountBadge count={waitingItems.countForSections([section])} />
                        )
                    }
                    onPress={() => navigation.navigate(section.name)}
                />
            ))}
        </ListSection>
    );
};

export default ModuleSection;
