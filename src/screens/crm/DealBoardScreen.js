import BoardLayout from '../../components/board/BoardLayout';
import DealCardContent from '../../components/crm/DealCardContent';
import { DEAL_STAGE_OPTIONS } from '../../components/crm/dealDisplay';
import { useDealMoves } from '../../components/crm/useDealMoves';
import { useSession } from '../../hooks/useSession';
import { formatShortAmount } from '../../utils/numberFormat';

const DealBoardScreen = () => {
    const { organization } = useSession();
    const moves = useDealMoves();
    return (
        <BoardLayout
            resourceName="deals"
            title="Deals"
            addLabel="Add deal"
            emptyHint="Add a deal, then hold and drag it from stage to stage."
            listRouteName="DealList"
            stages={DEAL_STAGE_OPTIONS}
            formatTotal={({ value }) => `${organization.currency} ${formatShortAmount(value)}`}
            moves={moves}
            CardContent={DealCardContent}
        />
    );
};

export default DealBoardScreen;
