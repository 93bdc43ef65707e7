/** The latest `updatedAt` wins, and the greater device id breaks a tie. */
export const supersedes = (candidate, current) =>
  candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;

export const isSameVersion = (a, b) => a.updatedAt === b.updatedAt && a.deviceId === b.deviceId;

/** Always later than the version being edited, so that a slow clock cannot lose a correction. */
export const nextUpdatedAt = (previous, now) => Math.max(now, (previous?.updatedAt ?? 0) + 1);
