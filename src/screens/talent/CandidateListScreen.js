import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import CandidateDetailPane from '../../components/talent/CandidateDetailPane';
import OpeningFilter from '../../components/talent/OpeningFilter';
import RatingStars from '../../components/talent/RatingStars';
import { getCandidateStatus } from '../../components/talent/recruitingDisplay';
import InitialsAvatar from '../../components/ui/InitialsAvatar';
import StatusIndicator from '../../components/ui/StatusIndicator';

const COLUMNS = [
    { title: 'Name', sortField: 'name', renderCell: ({ name }) => <NameCell name={name} /> },
    { title: 'Opening', renderCell: ({ openingTitle }) => openingTitle },
    { title: 'Rating', width: 100, renderCell: ({ rating }) => <RatingStars rating={rating} /> },
    {
        title: 'Stage',
        width: 100,
        renderCell: (candidate) => <StatusIndicator {...getCandidateStatus(candidate)} />,
    },
];

const getRowProps = (candidate) => ({
    leading: <InitialsAvatar name={candidate.name} />,
    title: candidate.name,
    subtitle: candidate.openingTitle,
    status: getCandidateStatus(candidate),
});

const CandidateListScreen = ({ route }) => {
    const openingId = route.params?.openingId;
    return (
        <RecordBrowser
            resourceName="candidates"
            title="Candidates"
            addLabel="Add candidate"
            emptyHint="Add the people who apply for your openings."
            query={{ openingId }}
            filterControls={<OpeningFilter openingId={openingId} />}
            columns={COLUMNS}
            getRowProps={getRowProps}
            DetailPane={CandidateDetailPane}
        />
    );
};

export default CandidateListScreen;
