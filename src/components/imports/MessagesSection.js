// The first of an import's errors or warnings. Every listed one can be shared as CSV.
import { useState } from 'react';

import { useFileExport } from '../../hooks/useFileExport';
import { formatNumber } from '../../utils/numberFormat';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import { formatMessageLocation } from './importFormat';

const INITIAL_ROW_COUNT = 5;
const MAX_ROW_COUNT = 100;

const MessagesSection = ({ title, icon, messages, totalCount }) => {
    const { shareCsv } = useFileExport();
    const [isExpanded, setIsExpanded] = useState(false);
    if (messages.length === 0) {
        return null;
    }
    const visibleMessages = messages.slice(0, isExpanded ? MAX_ROW_COUNT : INITIAL_ROW_COUNT);
    const hiddenCount = totalCount - visibleMessages.length;
    const shareMessages = () =>
        shareCsv({
            title,
            rows: [
                ['Row', 'Column', 'Message'],
                ...messages.map(({ row, column, message }) => [row, column, message]),
            ],
        });

    return (
        <ListSection
            title={`${title} (${formatNumber(totalCount)})`}
            actionLabel="Share list"
            onAction={shareMessages}
            footnote={
                isExpanded &&
                hiddenCount > 0 &&
                `Share the list to see the first ${formatNumber(messages.length)}.`
            }
        >
            {visibleMessages.map((message, index) => (
                <ListRow
                    key={index}
                    icon={icon}
                    title={formatMessageLocation(message)}
                    subtitle={message.message}
                />
            ))}
            {!isExpanded && hiddenCount > 0 && (
                <ListRow
                    icon="chevron-down"
                    title="Show more"
                    hasChevron={false}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </ListSection>
    );
};

export default MessagesSection;
