/** A conflict makes two listings `different`. A doubt leaves them `unsure`. */
export const conflict = (reason) => ({ level: 'conflict', reason });
export const doubt = (reason) => ({ level: 'doubt', reason });

/** Both sides in a fixed order, so that a reason reads the same whichever came first. */
export const versus = (ours, theirs) => [ours, theirs].sort().join(' against ');

export const list = (terms) => [...new Set(terms.map((term) => term.word))].sort().join(' ');
export const against = (ours, theirs) => versus(list(ours), list(theirs));
export const isIn = (term, terms) => terms.some((other) => other.word === term.word);
