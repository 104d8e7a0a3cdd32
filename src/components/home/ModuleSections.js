// The compact window's navigation: each module's screens as grouped rows.
import { useNavigation } from '@react-navigation/native';

import { useModules } from '../../context/ModulesContext';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

// Home is this screen, and Settings is in its toolbar.
const UNLISTED_ROUTE_NAMES = ['Home', 'Settings'];

const ModuleSections = () => {
    const navigation = useNavigation();
    const { modules } = useModules();

    return modules
        .filter(({ sections }) => !UNLISTED_ROUTE_NAMES.includes(sections[0].name))
        .map((module) => (
            <ListSection key={module.label} title={module.label}>
                {module.sections.map(({ name, label, icon }) => (
                    <ListRow
                        key={name}
                        icon={icon ?? module.icon}
                        title={label}
                        onPress={() => navigation.navigate(name)}
                    />
                ))}
            </ListSection>
        ));
};

export default ModuleSections;
