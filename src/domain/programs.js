export const PROGRAM_AREAS = ['exercise', 'nutrition', 'sleep', 'meditation'];

const STATUS_ORDER = ['inProgress', 'notStarted', 'completed'];

/**
 * progressRows are the {programId, day} rows of any programs. nextStep is the
 * first step that is not done, or undefined. Days that program lacks are ignored.
 */
export function getProgramProgress(program, progressRows) {
  const doneDays = progressRows
    .filter(row => row.programId === program.id && row.day <= program.days)
    .map(row => row.day);
  const nextStep = program.steps.find(step => !doneDays.includes(step.day));
  const unfinishedStatus = doneDays.length > 0 ? 'inProgress' : 'notStarted';

  return {
    doneDays,
    nextStep,
    percent: (doneDays.length * 100) / program.days,
    status: nextStep ? unfinishedStatus : 'completed',
  };
}

/** Returns the programs in progress, then those not started, then the completed ones. */
export function sortProgramsByStatus(programs, progressRows) {
  return STATUS_ORDER.flatMap(status =>
    programs.filter(
      program => getProgramProgress(program, progressRows).status === status,
    ),
  );
}
