// OptionListDialog over fixed `options`, searchable when there are many.
import { useState } from 'react';

import { foldText } from '@firmstead/domain/text';
import OptionListDialog from './OptionListDialog';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

const SelectDialog = ({ options, ...dialogProps }) => {
    const [search, setSearch] = useState('');
    const searchText = foldText(search.trim());
    return (
        <OptionListDialog
            options={options.filter(({ label }) => foldText(label).includes(searchText))}
            search={search}
            onSearchChange={options.length > MAX_OPTIONS_WITHOUT_SEARCH && setSearch}
            {...dialogProps}
        />
    );
};

export default SelectDialog;
