// The modules, routes and record forms that the member may open. See navigation/modules/index.js.
import { createContext, useContext } from 'react';

export const ModulesContext = createContext(null);

export const useModules = () => useContext(ModulesContext);
