// The greeting, the KPI tiles and the member's sections. A compact window also lists the modules.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getLocalTime } from '@firmstead/domain/timeZones';
import { useDevice } from '../../context/DeviceContext';
import { useModules } from '../../context/ModulesContext';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatDate } from '../../utils/dateDisplay';
import { useGoals } from '../epm/useGoals';
import TimeClockFooter from '../my-work/TimeClockFooter';
import TodaySection from '../my-work/TodaySection';
import UnlinkedMemberMessage from '../my-work/UnlinkedMemberMessage';
import AppText from '../ui/AppText';
import ColumnPair from '../ui/ColumnPair';
import LoadBoundary from '../ui/LoadBoundary';
import ScrollContent from '../ui/ScrollContent';
import ChartOfAccountsSection from './ChartOfAccountsSection';
import KpiPanel from './KpiPanel';
import ModuleSection from './ModuleSection';
import OwnLeaveSection from './OwnLeaveSection';
import TopGoalsSection from './TopGoalsSection';
import { useDashboard } from './useDashboard';
import { useWaitingItems } from './useWaitingItems';
import WaitingSection from './WaitingSection';

// Home is this screen, and Settings is in the toolbar or the sidebar.
const UNLISTED_ROUTE_NAMES = ['Home', 'Settings'];

const isMyWork = ({ sections }) => sections[0].name === 'TimeClock';

/** Puts the modules of the member's role before My work. */
const listHomeModules = (modules) => {
    const listedModules = modules.filter(
        ({ sections }) => !UNLISTED_ROUTE_NAMES.includes(sections[0].name),
    );
    return [
        ...listedModules.filter((module) => !isMyWork(module)),
        ...listedModules.filter(isMyWork),
    ];
};

const getSalutation = (localTime) => {
    if (localTime < '12:00') {
        return 'Good morning';
    }
    return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
};

const Greeting = () => {
    const { clock } = useDevice();
    const { user, timeZone, today } = useSession();
    const salutation = getSalutation(getLocalTime(clock.getNow(), timeZone));
    return (
        <View style={styles.greeting}>
            <AppText variant="display">
                {user.name ? `${salutation}, ${user.name.split(' ')[0]}` : salutation}
            </AppText>
            <AppText variant="secondary">{formatDate(today, 'EEEE, d MMMM')}</AppText>
        </View>
    );
};

const HomeOverview = () => {
    const navigation = useNavigation();
    const { employeeId, role } = useSession().membership;
    const { modules } = useModules();
    const { isCompact } = useWindowSizeClass();
    const canReadAccounts = usePermission('accounts.read');
    const goalList = useGoals();
    const dashboard = useDashboard(goalList);
    const waitingItems = useWaitingItems();

    // Beside a sidebar, the chart of accounts replaces the time clock and the module rows.
    const hasShortcuts = isCompact || !canReadAccounts;
    const hasTimeClock = hasShortcuts && Boolean(employeeId);
    // The dashboard's error then stands for every section's.
    const hasLoadFailed = Boolean(dashboard.error && waitingItems.error);

    const todaySection = hasTimeClock && (
        <TodaySection
            employeeId={employeeId}
            isHiddenOnError={hasLoadFailed}
            onOpenHistory={() => navigation.navigate('TimeClock')}
        />
    );
    const firstColumn = (
        <>
            {todaySection}
            {!employeeId && role === 'employee' ? (
                <UnlinkedMemberMessage />
            ) : (
                <WaitingSection waitingItems={waitingItems} />
            )}
            {employeeId && <OwnLeaveSection employeeId={employeeId} />}
            {!isCompact && <TopGoalsSection goals={goalList.goals} loadState={goalList} />}
        </>
    );
    const secondColumn = (
        <>
            {hasShortcuts &&
                listHomeModules(modules).map((module) => (
                    <ModuleSection key={module.label} module={module} waitingItems={waitingItems} />
                ))}
            {canReadAccounts && !hasLoadFailed && <ChartOfAccountsSection />}
        </>
    );

    return (
        <>
            <ScrollContent loadState={dashboard}>
                <Greeting />
                <LoadBoundary loadState={dashboard}>
                    <KpiPanel figures={dashboard.figures} />
                </LoadBoundary>
                {hasLoadFailed ? (
                    <>
                        {todaySection}
                        {secondColumn}
                    </>
                ) : (
                    <ColumnPair secondColumn={secondColumn}>{firstColumn}</ColumnPair>
                )}
            </ScrollContent>
            {hasTimeClock && <TimeClockFooter employeeId={employeeId} />}
        </>
    );
};

const styles = StyleSheet.create({
    greeting: { gap: 2 },
});

export default HomeOverview;
