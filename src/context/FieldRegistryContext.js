// The enclosing form's Map from each mounted field's name to its input ref.
import { createContext } from 'react';

export const FieldRegistryContext = createContext(null);
