// The scroll offset and column layout that a FrozenColumnList shares with its rows.
import { createContext } from 'react';

export const FrozenColumnContext = createContext(null);
