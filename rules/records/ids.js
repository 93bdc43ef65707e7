/** The id of something that two phones may create at once, such as a tick: both get the same one. */
export const derivedId = (kind, ...parts) => [kind, ...parts].join(':');
