// What the navigator adds to each ScreenLayout: `onBack`, and a `subheader` under the toolbar.
import { createContext } from 'react';

export const ScreenFrameContext = createContext({});
