/** A guide's four parts and its note for the country (null if it has none), as Markdown. */
export const sectionsOf = ({ body, countryNotes }, country) => {
  const [, inShort, normal, helps, whenToAsk] = body.split(/^## .*$/m).map((part) => part.trim());
  const countryNote = countryNotes?.[country] ?? countryNotes?.other ?? null;
  return { inShort, normal, helps, whenToAsk, countryNote };
};

/** Takes out bullets and emphasis, the only marks inside a part. */
export const withoutMarks = (markdown) => markdown.replace(/^- |\*\*/gm, '');

export const plainLinesOf = (markdown) => withoutMarks(markdown).split('\n').filter(Boolean);
