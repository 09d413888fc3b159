import type { AttemptedWrite } from './fault-scenario';

interface ServerRecords {
  /** The id of every desk write that the server stored. */
  writeIds: string[];
  visits: { id: string; guestsPaid: number }[];
}

/** Describes each way in which the server's records differ from "every confirmed write, once". */
export function listDeliveryViolations(
  attempts: AttemptedWrite[],
  records: ServerRecords,
): string[] {
  const violations: string[] = [];
  const storedAttempts = attempts.filter(({ id }) => records.writeIds.includes(id));

  for (const { action, id, outcome } of attempts) {
    const storedCount = records.writeIds.filter((writeId) => writeId === id).length;
    const allowedCounts = {
      stored: [1],
      queued: [1],
      rejected: [0],
      storageFailed: [0],
      interrupted: [0, 1],
    };
    if (!allowedCounts[outcome].includes(storedCount)) {
      violations.push(`${action} ${id} was ${outcome} and is stored ${storedCount} times`);
    }
  }

  const admissionCount = storedAttempts.filter(({ action }) => action === 'admit').length;
  if (records.visits.length !== admissionCount) {
    violations.push(`${records.visits.length} visits exist for ${admissionCount} admissions`);
  }

  // Adding a guest is the one write that would show in the visit if it were applied twice.
  for (const { guestsPaid, id } of records.visits) {
    const additions = storedAttempts.filter(
      ({ action, visitId }) => action === 'addGuest' && visitId === id,
    );
    if (guestsPaid !== additions.length) {
      violations.push(`visit ${id} has ${guestsPaid} guests after ${additions.length} additions`);
    }
  }
  return violations;
}
