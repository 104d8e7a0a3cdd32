// The workspace's modules, in sidebar order. A module has:
//
//   label, icon, isInFooter?
//   isListed?      (membership) => whether the sidebar lists it. Its routes stay reachable by link.
//   sections       The screens that it lists: { name, label, icon?, component, permission?, isListed? }.
//                  A section's `routeNames` are the other routes for which the sidebar selects it.
//   screens?       Its other routes. A route exists only for a role that holds its `permission`.
//   recordRoutes?  For each resource, the route that shows a record given as `selectedId`.
//   recordForms?   For each resource, { dialog: Component } or { routeName }.
import { hasRolePermission } from '@firmstead/domain/permissions';
import { accountingModule } from './accounting';
import { crmModule } from './crm';
import { epmModule } from './epm';
import { homeModule } from './home';
import { hrModule } from './hr';
import { myWorkModule } from './myWork';
import { membersModule, settingsModule } from './settings';
import { talentModule } from './talent';

const MODULES = [
    homeModule,
    myWorkModule,
    hrModule,
    accountingModule,
    crmModule,
    talentModule,
    epmModule,
    membersModule,
    settingsModule,
];

export const NO_MODULES = { modules: [], routes: [], recordRoutes: {}, recordForms: {} };

/** Returns the value of ModulesContext for `membership`. */
export const getAllowedModules = (membership) => {
    const isAllowed = ({ permission }) => !permission || hasRolePermission(membership, permission);
    const isListed = (moduleOrSection) => moduleOrSection.isListed?.(membership) ?? true;
    return {
        modules: MODULES.filter(isListed)
            .map((module) => ({
                ...module,
                sections: module.sections.filter(isAllowed).filter(isListed),
            }))
            .filter((module) => module.sections.length > 0),
        routes: MODULES.flatMap(({ sections, screens = [] }) => [...sections, ...screens]).filter(
            isAllowed,
        ),
        recordRoutes: Object.assign({}, ...MODULES.map((module) => module.recordRoutes)),
        recordForms: Object.assign({}, ...MODULES.map((module) => module.recordForms)),
    };
};
