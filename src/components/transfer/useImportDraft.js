import { useMemo, useState } from 'react';

import {
  childrenIn,
  matchChoices,
  planImport,
  suggestMatch,
} from '../../../rules/imports/index.js';
import { isPrivate } from '../../../rules/records/index.js';
import { useAccount } from '../../context/SessionContext.js';
import { useRecords } from '../../context/useRecords.js';
import { readFile } from '../../services/transfer/readFile.js';

/** A file with what it holds, and each question about it so far, so that an answer can be changed. */
const withReading = (file, clock) => {
  const { answers = {}, questions = {} } = file;
  const reading = readFile(file, { ...clock, ...answers });
  return {
    ...file,
    reading,
    answers,
    questions: { ...questions, ...(reading.needs && { [reading.needs]: reading.example }) },
  };
};

const useMatches = (readings, existing) => {
  const liveChildren = useRecords('child');
  const [chosen, setChosen] = useState({});

  const sourceChildren = useMemo(() => {
    const children = [
      ...liveChildren,
      ...existing.filter(({ kind, deleted }) => kind === 'child' && deleted),
    ];
    const sources = childrenIn(readings);

    return sources.map((source) => ({
      ...source,
      choices: matchChoices(source, children),
      match: chosen[source.key] ?? suggestMatch(source, { sources, children }),
    }));
  }, [readings, liveChildren, existing, chosen]);

  return [sourceChildren, (key, match) => setChosen({ ...chosen, [key]: match })];
};

/** The parent's answers about the picked files, and the plan that follows from them. */
export const useImportDraft = ({ opened, existing, clock }) => {
  const account = useAccount();
  const [files, setFiles] = useState(() => opened.map((file) => withReading(file, clock)));
  const [takesPrivate, setTakesPrivate] = useState(false);
  const readings = useMemo(() => files.map(({ reading }) => reading), [files]);
  const [sourceChildren, matchChild] = useMatches(readings, existing);

  const wishes = useMemo(() => {
    const matches = Object.fromEntries(sourceChildren.map(({ key, match }) => [key, match]));
    return { readings, matches, account, takesPrivate };
  }, [readings, sourceChildren, account, takesPrivate]);

  const answer = (file, question, value) => {
    const answered = withReading(
      { ...file, answers: { ...file.answers, [question]: value } },
      clock,
    );
    setFiles(files.map((other) => (other === file ? answered : other)));
  };

  return {
    files,
    answer,
    sourceChildren,
    matchChild,
    asksAboutPrivate: readings.some(
      ({ userId, records }) => userId && userId !== account.user.id && records.some(isPrivate),
    ),
    setTakesPrivate,
    wishes,
    plan: useMemo(() => planImport({ ...wishes, existing }), [wishes, existing]),
    isSettled: !readings.some(({ needs }) => needs) && sourceChildren.every(({ match }) => match),
  };
};
