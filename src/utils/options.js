/** Turns { value: label } into the options of a select or a segmented control. */
export const convertLabelsToOptions = (labels) =>
    Object.entries(labels).map(([value, label]) => ({ value, label }));
