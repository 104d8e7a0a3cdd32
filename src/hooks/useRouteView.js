import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns [view, selectView]. `view` is the item of `views` whose `value` is the route's `view`
 * param, or else the first. `selectView(value)` also clears the route's `subset` param.
 */
export const useRouteView = (views) => {
    const navigation = useNavigation();
    const { params } = useRoute();
    const view = views.find(({ value }) => value === params?.view) ?? views[0];
    const selectView = (value) => navigation.setParams({ view: value, subset: undefined });
    return [view, selectView];
};
