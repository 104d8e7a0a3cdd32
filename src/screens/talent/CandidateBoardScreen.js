import BoardLayout from '../../components/board/BoardLayout';
import CandidateCardContent from '../../components/talent/CandidateCardContent';
import OpeningFilter from '../../components/talent/OpeningFilter';
import { CANDIDATE_STAGE_OPTIONS } from '../../components/talent/recruitingDisplay';
import { useCandidateMoves } from '../../components/talent/useCandidateMoves';

const CandidateBoardScreen = ({ route }) => {
    const openingId = route.params?.openingId;
    const moves = useCandidateMoves();
    return (
        <BoardLayout
            resourceName="candidates"
            title="Candidates"
            addLabel="Add candidate"
            emptyHint="Add a candidate, then hold and drag them between stages."
            listRouteName="CandidateList"
            filters={{ openingId }}
            filterControls={<OpeningFilter openingId={openingId} />}
            stages={CANDIDATE_STAGE_OPTIONS}
            moves={moves}
            CardContent={CandidateCardContent}
        />
    );
};

export default CandidateBoardScreen;
