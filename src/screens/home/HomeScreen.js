// The greeting, the KPI tiles and the chart of accounts. On a compact window it also lists the modules.
import { StyleSheet, View } from 'react-native';

import { getLocalTime } from '@firmstead/domain/timeZones';
import ChartOfAccountsSection from '../../components/home/ChartOfAccountsSection';
import KpiPanel from '../../components/home/KpiPanel';
import ModuleSections from '../../components/home/ModuleSections';
import TimeClockFooter from '../../components/my-work/TimeClockFooter';
import TodaySection from '../../components/my-work/TodaySection';
import UnlinkedMemberMessage from '../../components/my-work/UnlinkedMemberMessage';
import AppText from '../../components/ui/AppText';
import BrandMark from '../../components/ui/BrandMark';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import ToolbarButton from '../../components/ui/ToolbarButton';
import { useDevice } from '../../context/DeviceContext';
import { useComputedResponse } from '../../hooks/useComputedResponse';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatDate } from '../../utils/dateFormat';

const getSalutation = (localTime) => {
    if (localTime < '12:00') {
        return 'Good morning';
    }
    return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
};

const HomeScreen = ({ navigation }) => {
    const { clock } = useDevice();
    const { user, membership, organization, timeZone, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const dashboard = useComputedResponse('/dashboard');
    const canReadAccounts = usePermission('accounts.read');

    const { employeeId, role } = membership;
    const salutation = getSalutation(getLocalTime(clock.getNow(), timeZone));
    return (
        <ScreenLayout
            title={isCompact ? organization.name : 'Home'}
            leading={isCompact && <BrandMark size={32} />}
            actions={
                isCompact && (
                    <ToolbarButton
                        icon="cog-outline"
                        label="Settings"
                        onPress={() => navigation.navigate('Settings')}
                    />
                )
            }
        >
            <ScrollContent loadState={dashboard}>
                <View style={styles.greeting}>
                    <AppText variant="display">
                        {user.name ? `${salutation}, ${user.name.split(' ')[0]}` : salutation}
                    </AppText>
                    <AppText variant="secondary">{formatDate(today, 'EEEE, d MMMM')}</AppText>
                </View>
                <LoadBoundary loadState={dashboard}>
                    <KpiPanel dashboard={dashboard.data} />
                </LoadBoundary>
                {employeeId && (
                    <TodaySection
                        employeeId={employeeId}
                        onOpenHistory={() => navigation.navigate('TimeClock')}
                    />
                )}
                {!employeeId && role === 'employee' && <UnlinkedMemberMessage />}
                {isCompact && <ModuleSections />}
                {canReadAccounts && <ChartOfAccountsSection />}
            </ScrollContent>
            {employeeId && <TimeClockFooter employeeId={employeeId} />}
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    greeting: { gap: 2 },
});

export default HomeScreen;
