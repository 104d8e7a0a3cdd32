// A section is a screen that the sidebar lists. The stack is Home, one section, then pushed screens.

export const isRouteInSection = (routeName, { name, routeNames = [] }) =>
    routeName === name || routeNames.includes(routeName);

/** Returns the { module, section } of the topmost route of `state` that is in a listed section. */
export const findActiveSection = (modules, state) => {
    const sections = modules.flatMap((module) =>
        module.sections.map((section) => ({ module, section })),
    );
    return state.routes
        .map((route) => sections.find(({ section }) => isRouteInSection(route.name, section)))
        .filter(Boolean)
        .at(-1);
};

export const openSection = (navigation, name) => {
    const [homeRoute] = navigation.getState().routes;
    const routes = name === homeRoute.name ? [homeRoute] : [homeRoute, { name }];
    navigation.reset({ index: routes.length - 1, routes });
};
