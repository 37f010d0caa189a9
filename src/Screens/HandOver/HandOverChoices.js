const OPEN = {
  title: 'Open report',
  actionLabel: 'Open report',
  asNewJob: false,
};

const JOIN_JOB = {
  title: 'Join this job',
  hint: 'Your work can be merged with the sender’s and the other crews’',
  icon: 'account-group-outline',
  actionLabel: 'Join job',
  asNewJob: false,
};

const START_JOB = {
  title: 'Start a new job',
  hint: 'The same set-up for other work. It never merges with this job',
  icon: 'clipboard-plus-outline',
  actionLabel: 'Start job',
  asNewJob: true,
};

const KEEP_COPY = {
  title: 'Keep as a copy',
  hint: 'A separate report. It never merges with yours',
  icon: 'content-copy',
  actionLabel: 'Save copy',
  asNewJob: true,
};

/** What can be done with the result of `inspectHandOver`, the usual choice first. */
export const listChoices = ({ isTemplate, existingReport }) => {
  if (existingReport === null) {
    return isTemplate ? [JOIN_JOB, START_JOB] : [OPEN];
  }
  const merge = {
    title: 'Merge',
    hint: `Into “${existingReport.name}” on this phone. You see the changes first`,
    icon: 'call-merge',
    actionLabel: 'Preview merge',
    asNewJob: false,
  };
  return isTemplate
    ? [
        {
          ...merge,
          title: JOIN_JOB.title,
          hint: `Adds what is new to “${existingReport.name}” on this phone. Your work stays`,
        },
        START_JOB,
      ]
    : [merge, KEEP_COPY];
};
