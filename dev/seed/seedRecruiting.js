// Open jobs with candidates in every stage, and a closed one for each recently hired employee.
import { addCalendarDays } from '@firmstead/domain/dates';
import { candidateRepository } from '../../server/src/modules/talent/candidates.repository.js';
import { createCandidate } from '../../server/src/modules/talent/candidates.service.js';
import { openingRepository } from '../../server/src/modules/talent/openings.repository.js';
import { buildContactDetails } from './contactDetails.js';
import { createImageAttachment } from './createImageAttachment.js';

const RECRUITING_DAY_COUNT = 35;

// A candidate is a name, a stage and a rating.
const OPEN_JOBS = [
    {
        title: 'Quantity surveyor',
        department: 'Projects',
        candidates: [
            ['Sadia Afrin', 'offer', 5],
            ['Mahbub Alam', 'interview', 4],
            ['Joy Mondal', 'screen', 3],
            ['Rakib Hasan', 'applied'],
            ['Anik Saha', 'rejected', 2],
        ],
    },
    {
        title: 'Site supervisor',
        department: 'Site crew',
        candidates: [
            ['Belal Hossain', 'interview', 4],
            ['Shamim Reza', 'screen', 3],
            ['Ruma Begum', 'applied'],
        ],
    },
    { title: 'Payroll clerk', department: 'Finance', candidates: [['Farzana Yeasmin', 'applied']] },
];

const PAST_APPLICANT_NAMES = ['Nayeem Sikder', 'Lipi Rani', 'Sohel Rana', 'Tuhin Molla'];

const buildResumeSvg = ({ name, email, phone }, jobTitle) => `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1400" font-family="sans-serif" font-size="24">
        <rect width="1000" height="1400" fill="white" />
        <text x="80" y="130" font-size="48">${name}</text>
        <text x="80" y="180">${phone} · ${email}</text>
        <text x="80" y="290" font-weight="bold">Experience</text>
        <text x="80" y="335">${jobTitle}, Jamuna Construction, 6 years</text>
        <text x="80" y="430" font-weight="bold">Education</text>
        <text x="80" y="475">Diploma in civil engineering</text>
    </svg>`;

const createResume = (context, person, jobTitle) =>
    createImageAttachment(context, {
        ownerResource: 'candidates',
        name: `${person.name}.png`,
        svg: buildResumeSvg(person, jobTitle),
    });

const createOpening = ({ runAsRole }, endDate, fields) =>
    runAsRole('talent', addCalendarDays(endDate, -RECRUITING_DAY_COUNT), (context) =>
        openingRepository.insertRecord(context, fields),
    );

const seedOpenJob = async (demo, { candidates, ...fields }) => {
    const { random, runAsRole, today } = demo;
    const opening = await createOpening(demo, today, { ...fields, status: 'open' });
    for (const [name, stage, rating] of candidates) {
        await runAsRole(
            'talent',
            addCalendarDays(today, -random.getInteger(1, 20)),
            async (context) => {
                const person = buildContactDetails(name, 'mail', random);
                const resume =
                    rating >= 4 ? await createResume(context, person, opening.title) : undefined;
                await createCandidate(context, {
                    ...person,
                    openingId: opening.id,
                    stage,
                    rating,
                    attachmentId: resume?.id,
                });
            },
        );
    }
};

/** The employee exists already, so the hired candidate is inserted without the hiring service. */
const seedFilledJob = async (demo, employee, rejectedName) => {
    const { jobTitle, department, hireDate } = employee;
    const opening = await createOpening(demo, hireDate, {
        title: jobTitle,
        department,
        status: 'closed',
    });
    const buildCandidate = (name) => ({
        ...buildContactDetails(name, 'mail', demo.random),
        openingId: opening.id,
    });

    await demo.runAsRole('talent', hireDate, async (context) => {
        await createCandidate(context, {
            ...buildCandidate(rejectedName),
            stage: 'rejected',
            rating: 2,
        });
        await candidateRepository.insertRecord(context, {
            ...buildCandidate(employee.name),
            phone: employee.phone,
            stage: 'hired',
            stageChangedAt: context.now.toISOString(),
            rating: 4,
            employeeId: employee.id,
        });
    });
};

export const seedRecruiting = async (demo) => {
    const firstHireDate = addCalendarDays(demo.startDate, RECRUITING_DAY_COUNT);
    const recentHires = demo.employees.filter(({ hireDate }) => hireDate >= firstHireDate);
    for (const [index, employee] of recentHires.entries()) {
        await seedFilledJob(
            demo,
            employee,
            PAST_APPLICANT_NAMES[index % PAST_APPLICANT_NAMES.length],
        );
    }
    for (const job of OPEN_JOBS) {
        await seedOpenJob(demo, job);
    }
};
