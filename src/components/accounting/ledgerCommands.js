// The commands that both a form and a detail pane run.

export const buildPostCommand = (entry) => ({
    url: `/journal/${entry.id}/post`,
    resourceName: 'journal',
    confirmation: 'Entry posted',
});

export const buildIssueCommand = (invoice) => ({
    url: `/invoices/${invoice.id}/issue`,
    resourceName: 'invoices',
    confirmation: 'Invoice issued',
});
